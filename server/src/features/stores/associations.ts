import { appLinkPrefixes } from '@resident/domain/features/stores/rules';
import type { FastifyInstance } from 'fastify';
import type { PhoneSettings } from '../../core/phone-settings';

/** The files by which Apple and Google learn that links to this server belong to the operator's app. */
export function mountAssociations(app: FastifyInstance, settings: PhoneSettings): void {
  const { IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256 } = settings;
  if (IOS_APP_ID) {
    const components = appLinkPrefixes.map((prefix) => ({ '/': `${prefix}*` }));
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components }] },
    }));
  }
  if (ANDROID_APP_ID) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}
