import { existsSync } from 'node:fs';
import { runScript } from './support/lifecycle';
import { resolveFromRoot } from './support/paths';
import { writeAssociationFiles } from './web/appAssociation';
import { exportWebApp } from './web/exportWebApp';

runScript(async () => {
  const outputDirectory = resolveFromRoot('dist');
  console.log('Building the web app…');
  await exportWebApp(outputDirectory);
  const envFilePath = resolveFromRoot('.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
  writeAssociationFiles(outputDirectory, {
    appleTeamId: process.env.APPLE_TEAM_ID,
    androidFingerprints: process.env.ANDROID_SHA256_FINGERPRINTS,
  });
  console.log(`Wrote ${outputDirectory}`);
  return 0;
});
