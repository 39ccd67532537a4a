import type { FastifyInstance } from 'fastify';
import { guidebookOfCode } from '../services/guest/lookup';
import type { Env } from '../services/context';
import { originOf } from './pipeline/mount';

const APP_PATHS = ['/g/*', '/join/*', '/p/*'];

/** What lets a link open the installed app, and a home-screen icon open its own guidebook. */
export function serveInstallFiles(app: FastifyInstance, env: Env): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = env.settings;

  if (IOS_APP_ID) {
    const details = [{ appIDs: [IOS_APP_ID], components: APP_PATHS.map((path) => ({ '/': path })) }];
    app.get('/.well-known/apple-app-site-association', () => ({ applinks: { details } }));
  }
  if (ANDROID_PACKAGE && ANDROID_CERT_SHA256) {
    const fingerprints = ANDROID_CERT_SHA256.map((fingerprint) => fingerprint.toUpperCase());
    const target = { namespace: 'android_app', package_name: ANDROID_PACKAGE, sha256_cert_fingerprints: fingerprints };
    app.get('/.well-known/assetlinks.json', () => [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ]);
  }

  // iOS gives a home-screen icon storage of its own, so its start address has to carry the code.
  app.get<{ Params: { code: string } }>('/g/:code/manifest.json', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { code, guidebook } = await guidebookOfCode(env, originOf(request).address, request.params.code);
    return reply.type('application/manifest+json').send({
      id: `/g/${code}`,
      start_url: `/g/${code}`,
      scope: '/',
      display: 'standalone',
      name: guidebook.property.name,
      theme_color: guidebook.property.themeColor,
      icons: [192, 512].map((size) => ({ src: `/icon-${size}.png`, sizes: `${size}x${size}`, type: 'image/png' })),
    });
  });
}
