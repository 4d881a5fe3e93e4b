import type { DeviceStatus } from '../../src/shared/platform';
import type { SystemScreen } from '../device';

interface SystemScreenContent {
  title: string;
  /** Button labels and the status changes that they make. */
  actions?: Record<string, Partial<DeviceStatus>>;
}

export const SYSTEM_SCREEN_CONTENTS: Record<SystemScreen, SystemScreenContent> = {
  homeRoleRequest: {
    title: 'Default home app',
    actions: { 'Use Pinfold': { isDefaultHome: true } },
  },
  homeSettings: {
    title: 'Home settings',
    actions: {
      'Use Pinfold': { isDefaultHome: true },
      'Use Pixel Launcher': { isDefaultHome: false },
    },
  },
  adminRequest: { title: 'Activate device admin', actions: { Allow: { adminActive: true } } },
  usageAccess: { title: 'Usage access', actions: { Allow: { usageAccess: true } } },
  overlaySettings: {
    title: 'Display over other apps',
    actions: { Allow: { overlayPermission: true } },
  },
  batterySettings: {
    title: 'Unrestricted battery use',
    actions: { Allow: { batteryUnrestricted: true } },
  },
  appInfo: { title: 'App info' },
  connectivityPanel: { title: 'Internet connectivity' },
  emergencyDialer: { title: 'Emergency dialer' },
  documentPicker: { title: 'Choose a file' },
};
