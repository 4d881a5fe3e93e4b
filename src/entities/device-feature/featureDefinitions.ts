import { PERMISSION_CONTROLLER_PACKAGES, SETTINGS_PACKAGES } from '../../shared/android-packages';
import type { IntentQuery, RolePackages } from '../../shared/platform';
import { FEATURE_IDS, type DeviceFeature, type FeatureId } from './types';

export interface FeatureDefinition {
  intentQueries: IntentQuery[];
  /**
   * Whether a downloaded app that handles `intentQueries` counts. Chat apps, file managers and
   * VoIP apps register for most of these intents, so by default only system apps do.
   */
  acceptsNonSystemHandlers?: boolean;
  /** The app that holds this role counts, system app or not. */
  role?: keyof RolePackages;
  /** Vendor packages that `intentQueries` may miss. They count only as system apps. */
  supplementaryPackages: readonly string[];
}

export const HOME_QUERY: IntentQuery = {
  action: 'android.intent.action.MAIN',
  category: 'android.intent.category.HOME',
};

export const EMERGENCY_QUERIES: IntentQuery[] = [
  { action: 'android.intent.action.DIAL_EMERGENCY' },
  { action: 'com.android.phone.EmergencyDialer.DIAL' },
  { action: 'android.telephony.action.EMERGENCY_ASSISTANCE' },
];

export const FEATURE_DEFINITIONS: Record<FeatureId, FeatureDefinition> = {
  camera: {
    intentQueries: [
      { action: 'android.media.action.IMAGE_CAPTURE' },
      { action: 'android.media.action.VIDEO_CAPTURE' },
      { action: 'android.media.action.STILL_IMAGE_CAMERA' },
    ],
    supplementaryPackages: [
      'com.amazon.camera',
      'com.android.camera',
      'com.android.camera2',
      'com.google.android.GoogleCamera',
      'com.google.android.apps.cameralite',
      'com.huawei.camera',
      'com.mediatek.camera',
      'com.oplus.camera',
      'com.oppo.camera',
      'com.sec.android.app.camera',
      'com.transsion.camera',
    ],
  },
  gallery: {
    intentQueries: [
      { action: 'android.intent.action.MAIN', category: 'android.intent.category.APP_GALLERY' },
      { action: 'android.intent.action.PICK', mimeType: 'image/*' },
      { action: 'android.provider.action.PICK_IMAGES' },
    ],
    supplementaryPackages: [
      'com.amazon.photos',
      'com.android.gallery3d',
      'com.android.photopicker',
      'com.android.providers.media.module',
      'com.coloros.gallery3d',
      'com.gallery20',
      'com.google.android.apps.photos',
      'com.google.android.apps.photosgo',
      'com.google.android.photopicker',
      'com.google.android.providers.media.module',
      'com.huawei.photos',
      'com.miui.gallery',
      'com.sec.android.gallery3d',
      'com.vivo.gallery',
    ],
  },
  dialer: {
    intentQueries: [{ action: 'android.intent.action.DIAL', data: 'tel:' }],
    role: 'defaultDialer',
    // A contacts app is absent: where it is also the dialer, it handles the intent.
    supplementaryPackages: [
      'com.android.dialer',
      'com.google.android.dialer',
      'com.samsung.android.dialer',
      'com.sh.smart.caller',
    ],
  },
  sms: {
    intentQueries: [{ action: 'android.intent.action.SENDTO', data: 'smsto:' }],
    role: 'defaultSms',
    supplementaryPackages: [
      'com.android.messaging',
      'com.android.mms',
      'com.google.android.apps.messaging',
      'com.samsung.android.messaging',
      'com.transsion.smartmessage',
    ],
  },
  browser: {
    // Only browsers handle the bare scheme. A URL with a host also matches apps with deep links.
    intentQueries: [
      {
        action: 'android.intent.action.VIEW',
        category: 'android.intent.category.BROWSABLE',
        data: 'http:',
      },
    ],
    acceptsNonSystemHandlers: true,
    supplementaryPackages: [
      'com.amazon.cloud9',
      'com.android.browser',
      'com.android.chrome',
      'com.heytap.browser',
      'com.huawei.browser',
      'com.mi.globalbrowser',
      'com.sec.android.app.sbrowser',
      'com.talpa.hibrowser',
      'com.transsion.phoenix',
      'com.vivo.browser',
    ],
  },
  store: {
    intentQueries: [{ action: 'android.intent.action.VIEW', data: 'market://details?id=x' }],
    supplementaryPackages: [
      'com.amazon.venezia',
      'com.android.vending',
      'com.bbk.appstore',
      'com.heytap.market',
      'com.huawei.appmarket',
      'com.oppo.market',
      'com.sec.android.app.samsungapps',
      'com.transsnet.store',
      'com.vivo.appstore',
      'com.xiaomi.market',
      'com.xiaomi.mipicks',
    ],
  },
  settings: {
    intentQueries: [{ action: 'android.settings.SETTINGS' }],
    // The permission controller hosts the permission and default-app screens of Settings.
    supplementaryPackages: [...SETTINGS_PACKAGES, ...PERMISSION_CONTROLLER_PACKAGES],
  },
};

export function createDefaultFeatures(): DeviceFeature[] {
  return FEATURE_IDS.map(id => ({
    id,
    allowed: false,
    packages: [],
    intentActions: FEATURE_DEFINITIONS[id].intentQueries.map(query => query.action),
  }));
}
