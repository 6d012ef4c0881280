import { createFunctions } from './createFunctions';

// Pass `{ push }` here to deliver notifications to devices. Without it they reach only the inbox.
module.exports = createFunctions();
