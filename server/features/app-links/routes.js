import { appLinkPrefixes } from '#rules/app-links.js';

const options = { config: { public: true, instant: true }, schema: { hide: true } };

/** The two files by which this host vouches for the phone app, so that its links open it. */
export default async function appLinkRoutes(app) {
  const { id, appleTeam, androidKeys } = app.context.settings.phoneApp;

  if (appleTeam) {
    const components = appLinkPrefixes.map((prefix) => ({ '/': `${prefix}*` }));
    app.get('/.well-known/apple-app-site-association', options, async () => ({
      applinks: { details: [{ appIDs: [`${appleTeam}.${id}`], components }] },
    }));
  }

  if (androidKeys) {
    app.get('/.well-known/assetlinks.json', options, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: id,
          sha256_cert_fingerprints: androidKeys,
        },
      },
    ]);
  }
}
