import { runScript } from './support/lifecycle';
import { resolveFromRoot } from './support/paths';
import { exportWebApp } from './web/exportWebApp';

runScript(async () => {
  const outputDirectory = resolveFromRoot('dist');
  console.log('Building the web app…');
  await exportWebApp(outputDirectory);
  console.log(`Wrote ${outputDirectory}`);
  return 0;
});
