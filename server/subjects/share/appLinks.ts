import type { FastifyInstance } from 'fastify';

export interface AppLinkSettings {
  appleId: { teamId: string; bundleId: string };
  play: { packageName: string };
  androidFingerprints: string[];
}

/** What lets each phone open share and invite links in the installed app. Neither file may be behind a redirect. */
export function appLinks(scope: FastifyInstance, { appleId, play, androidFingerprints }: AppLinkSettings): void {
  scope.get('/.well-known/apple-app-site-association', async () => ({
    applinks: {
      details: [{ appIDs: [`${appleId.teamId}.${appleId.bundleId}`], components: [{ '/': '/p/*' }, { '/': '/u/*' }] }],
    },
  }));

  scope.get('/.well-known/assetlinks.json', async () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: play.packageName,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ]);
}
