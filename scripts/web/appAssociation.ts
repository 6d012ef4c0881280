import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expo } from '../../app.json';

export interface SigningIdentities {
  appleTeamId?: string;
  /** Comma-separated SHA-256 fingerprints of the Android signing certificates. */
  androidFingerprints?: string;
}

const { ios, android } = expo;

function buildAppleAssociation(teamId: string): object {
  const appIDs = [`${teamId}.${ios.bundleIdentifier}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': '/join/*' }] }] } };
}

function buildAndroidAssociation(fingerprints: string): object {
  const target = {
    namespace: 'android_app',
    package_name: android.package,
    sha256_cert_fingerprints: fingerprints.split(',').map((value) => value.trim().toUpperCase()),
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** The files, by name, that let iOS and Android open this site's join links in the app. */
export function buildAssociationFiles({
  appleTeamId,
  androidFingerprints,
}: SigningIdentities): Record<string, object> {
  const files: Record<string, object> = {};
  if (appleTeamId) files['apple-app-site-association'] = buildAppleAssociation(appleTeamId);
  if (androidFingerprints) files['assetlinks.json'] = buildAndroidAssociation(androidFingerprints);
  return files;
}

export function writeAssociationFiles(
  outputDirectory: string,
  identities: SigningIdentities,
): void {
  const directory = path.join(outputDirectory, '.well-known');
  mkdirSync(directory, { recursive: true });
  for (const [fileName, content] of Object.entries(buildAssociationFiles(identities))) {
    writeFileSync(path.join(directory, fileName), JSON.stringify(content));
  }
}
