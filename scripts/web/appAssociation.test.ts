import { describe, expect, it } from 'vitest';
import { buildAssociationFiles } from './appAssociation';

describe('buildAssociationFiles', () => {
  it('builds no file for empty settings', () => {
    expect(buildAssociationFiles({ appleTeamId: '', androidFingerprints: '' })).toEqual({});
  });

  it('gives the iOS app the join links only', () => {
    const files = buildAssociationFiles({ appleTeamId: 'A1B2C3D4E5' });
    expect(files['apple-app-site-association'].applinks.details).toEqual([
      { appIDs: ['A1B2C3D4E5.app.shaddah'], components: [{ '/': '/join/*' }] },
    ]);
  });

  it('lists each Android fingerprint in upper case', () => {
    const files = buildAssociationFiles({ androidFingerprints: 'ab:01, CD:02' });
    expect(files['assetlinks.json'][0].target).toEqual({
      namespace: 'android_app',
      package_name: 'app.shaddah',
      sha256_cert_fingerprints: ['AB:01', 'CD:02'],
    });
  });
});
