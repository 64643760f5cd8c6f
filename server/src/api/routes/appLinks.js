// Both equal their values in app.config.js.
const APPLICATION_ID = 'kr.munpae.app';
const NOTICE_PATH_PREFIX = '/notices/';

/** Serves the files with which iOS and Android verify that the app may open this host's notice links. */
export async function appLinkRoutes(app, { appleTeamId, androidCertFingerprints }) {
  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${APPLICATION_ID}`], components: [{ '/': `${NOTICE_PATH_PREFIX}*` }] }],
      },
    }));
  }
  if (androidCertFingerprints) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ]);
  }
}
