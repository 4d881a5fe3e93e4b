import type { StoredKioskOptions } from '../../dev/createStoredKiosk';
import { ALL_PERMISSIONS_GRANTED, PHONE_PACKAGES } from '../../dev/device';
import type { PreviewSeed } from '../../dev/preview/PreviewSeed';
import type { AppDriver } from '../support';

/** One state of one screen. The gallery pictures each, and the layout tests measure each. */
export interface ScreenState {
  name: string;
  seed: PreviewSeed;
  /** Resolves once the state is on the screen. */
  open: (app: AppDriver) => Promise<unknown>;
}

const CLINIC_LABELS = [
  'Visits',
  'Surveys',
  'Calculator',
  'Maps',
  'Notes',
  'Training',
  'Stock',
  'Contacts',
];

export const CLINIC_APPS = CLINIC_LABELS.map(label => ({
  packageName: `org.example.${label.toLowerCase()}`,
  label,
}));

export const UNUSUAL_APPS = [
  'Community Health Household Registration and Follow-up',
  'Notes',
  'Notes',
  '🌦️ Weather',
  'سجل الزيارات',
  'टीकाकरण रजिस्टर',
  'Donaudampfschifffahrtskapitän',
].map((label, index) => ({ packageName: `org.example.unusual${index}`, label, isSystem: false }));

export const PACKAGES_WITH_UNUSUAL_APPS = [
  ...PHONE_PACKAGES,
  ...UNUSUAL_APPS.map((app, index) => (index === 2 ? { ...app, iconBase64: '' } : app)),
];

/** Returns the seed of a phone that has every permission and the clinic's apps allowed. */
export function createSeed(kiosk: StoredKioskOptions, device: PreviewSeed = {}): PreviewSeed {
  return {
    ...device,
    status: { ...ALL_PERMISSIONS_GRANTED, ...device.status },
    kiosk: { allowedApps: CLINIC_APPS, ...kiosk },
  };
}

export const LOCKED = createSeed({ mode: 'LOCKED' });
export const UNLOCKED = createSeed({ mode: 'UNLOCKED' });
