import { buildFunctions } from './support/functionsBundle';
import { runScript } from './support/lifecycle';

runScript(async () => {
  await buildFunctions('production');
  console.log('Built functions/lib/index.js');
  return 0;
});
