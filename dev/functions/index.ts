import { createFunctions } from '../../functions/src/createFunctions';
import { createFakePushSender } from './fakePushSender';
import { createLocalMediaStore } from './localMediaStore';

module.exports = createFunctions({
  push: createFakePushSender(),
  mediaStore: createLocalMediaStore(),
});
