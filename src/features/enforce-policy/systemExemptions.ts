import {
  ANDROID_SETTINGS_PACKAGE,
  FILE_PICKER_PACKAGES,
  PACKAGE_INSTALLER_PACKAGES,
  PERMISSION_CONTROLLER_PACKAGES,
} from '../../shared/android-packages';
import { ANY_PACKAGE } from '../../shared/platform';

/** Screens of system apps that stay usable while the kiosk is locked. */
export interface SystemExemption {
  reason: string;
  packageNames: readonly string[];
  /** Omitted only for a package that hosts neither web content nor device settings. */
  classNamePatterns?: readonly string[];
  /** The watcher does not return to Home while the screen is in front. */
  isUninterruptible?: boolean;
  /** The feature or option that must be on. Default: the exemption always applies. */
  condition?: 'gallery' | 'dialer' | 'wifiButton';
}

const FRAMEWORK_PACKAGE = 'android';
const PHONE_PACKAGE = 'com.android.phone';
const PLAY_SERVICES_PACKAGE = 'com.google.android.gms';

/** Recents, which the stock launcher hosts even when it is not the home app. */
export const RECENTS_CLASS_NAME_PATTERN = '*.RecentsActivity';

/**
 * Class names come from public device logs, issue threads and third-party apps. None was checked
 * on a device, and "Unconfirmed" marks a name that was not found in such a source either.
 *
 * A screen of doubtful purpose stays blocked. Emergency and call screens are the exception: they
 * match in any system app, so that they also work on an unknown vendor's device.
 * Uninterruptible entries come first, because the first matching rule decides.
 */
export const SYSTEM_EXEMPTIONS: readonly SystemExemption[] = [
  {
    reason: 'An emergency call must be possible without the PIN.',
    packageNames: [ANY_PACKAGE],
    classNamePatterns: [
      '*.EmergencyDialer',
      '*EmergencyDialerActivity', // Unconfirmed.
    ],
    isUninterruptible: true,
  },
  {
    reason: 'The emergency dialer and its dialogs. The package also hosts network settings.',
    packageNames: [PHONE_PACKAGE],
    // Unconfirmed: every class other than EmergencyDialer.
    classNamePatterns: ['*Emergency*'],
    isUninterruptible: true,
  },
  {
    reason: 'Emergency information and SOS apps have no other purpose.',
    packageNames: [
      'com.android.emergency',
      'com.oplus.sos',
      'com.samsung.android.emergency',
      'com.sec.android.app.safetyassurance',
    ],
    isUninterruptible: true,
  },
  {
    reason: "The emergency screens of Google's Personal Safety. Its main screen stays blocked.",
    packageNames: ['com.google.android.apps.safetyhub'],
    classNamePatterns: [
      '*.medicalinfo.*',
      '*emergency*', // Unconfirmed.
      '*Emergency*', // Unconfirmed.
      '*crash*', // Unconfirmed.
    ],
    isUninterruptible: true,
  },
  {
    reason: 'A call must be answered and ended even while the dialer feature is off.',
    packageNames: [ANY_PACKAGE],
    classNamePatterns: ['*InCallActivity', '*.InCallScreen', 'com.android.incallui.*'],
    isUninterruptible: true,
  },
  {
    reason: 'These packages contain only call screens.',
    packageNames: ['com.android.incallui', 'com.samsung.android.incallui'],
    isUninterruptible: true,
  },
  {
    reason: 'An outgoing call passes through these screens. The package also hosts call settings.',
    packageNames: ['com.android.server.telecom'],
    classNamePatterns: [
      '*CallActivity',
      '*DialogActivity', // Unconfirmed.
    ],
    isUninterruptible: true,
  },
  {
    reason: 'A public alert must be readable. Its settings, which turn alerts off, stay blocked.',
    // The named packages are for lock task mode, which cannot use ANY_PACKAGE.
    packageNames: [
      'com.android.cellbroadcastreceiver',
      'com.android.cellbroadcastreceiver.module',
      'com.google.android.cellbroadcastreceiver',
      ANY_PACKAGE,
    ],
    classNamePatterns: ['*.CellBroadcastAlert*'],
    isUninterruptible: true,
  },
  {
    reason: 'An earthquake warning is a public alert.',
    packageNames: [PLAY_SERVICES_PACKAGE],
    classNamePatterns: ['com.google.android.location.ealert.ux.EAlertSafetyInfoActivity'],
    isUninterruptible: true,
  },
  {
    reason: 'A ringing alarm or timer must be stoppable. The rest of the clock app stays blocked.',
    packageNames: [
      'com.android.BBKClock',
      'com.android.deskclock',
      'com.coloros.alarmclock',
      'com.google.android.deskclock',
      'com.huawei.deskclock',
      'com.sec.android.app.clockpackage',
      'com.transsion.deskclock',
    ],
    classNamePatterns: [
      '*.AlarmActivity',
      '*.AlarmAlert*',
      '*.LockAlarmFullActivity', // Unconfirmed.
      '*.ExpiredTimersActivity',
    ],
    isUninterruptible: true,
  },
  {
    reason: 'Allowed apps ask for permissions. The default-app picker and installer stay blocked.',
    packageNames: [...PERMISSION_CONTROLLER_PACKAGES, ...PACKAGE_INSTALLER_PACKAGES],
    classNamePatterns: ['*.GrantPermissionsActivity'],
  },
  {
    reason: 'An app that targets API 22 or lower cannot start until its permissions are reviewed.',
    packageNames: [...PERMISSION_CONTROLLER_PACKAGES, ...PACKAGE_INSTALLER_PACKAGES],
    classNamePatterns: ['*.ReviewPermissionsActivity'],
  },
  {
    reason: 'Allowed apps share and open content. The chosen app is checked separately.',
    packageNames: [FRAMEWORK_PACKAGE],
    classNamePatterns: [
      'com.android.internal.app.*ChooserActivity',
      'com.android.internal.app.*ResolverActivity',
    ],
  },
  {
    reason: 'These packages contain only the chooser.',
    packageNames: [
      'com.android.intentresolver',
      'com.huawei.android.internal.app',
      'com.transsion.resolver',
    ],
  },
  {
    reason: 'Android shows this notice when lock task mode refuses an activity.',
    packageNames: [FRAMEWORK_PACKAGE],
    classNamePatterns: ['com.android.internal.app.BlockedAppActivity'],
  },
  {
    reason: 'System UI hosts USB and brightness dialogs, and Recents up to API 27.',
    packageNames: ['com.android.systemui'],
  },
  {
    reason: "Allowed apps confirm the device's screen lock. Changing it stays blocked.",
    packageNames: [ANDROID_SETTINGS_PACKAGE],
    classNamePatterns: [
      '*.ConfirmDeviceCredentialActivity',
      '*.ConfirmDeviceCredentialActivity$InternalActivity',
      '*.ConfirmLockPassword',
      '*.ConfirmLockPassword$InternalActivity',
      '*.ConfirmLockPattern',
      '*.ConfirmLockPattern$InternalActivity',
    ],
  },
  {
    reason: 'Android shows this placeholder after a boot, until the home app can start.',
    packageNames: [ANDROID_SETTINGS_PACKAGE],
    classNamePatterns: ['com.android.settings.FallbackHome'],
  },
  {
    reason: 'Android shows this notice when a device policy refuses an action.',
    packageNames: [ANDROID_SETTINGS_PACKAGE],
    classNamePatterns: ['com.android.settings.enterprise.ActionDisabledByAdminDialog'],
  },
  {
    reason: 'Allowed apps ask to turn Bluetooth on. Bluetooth settings stay blocked.',
    packageNames: [ANDROID_SETTINGS_PACKAGE],
    classNamePatterns: ['com.android.settings.bluetooth.RequestPermissionActivity'],
  },
  {
    reason: 'Allowed apps pair with a Bluetooth device, such as a printer or a card reader.',
    packageNames: [ANDROID_SETTINGS_PACKAGE],
    classNamePatterns: ['com.android.settings.bluetooth.BluetoothPairingDialog'],
  },
  {
    reason: 'Allowed apps use Google sign-in. Adding an account and help pages lead to the web.',
    packageNames: [PLAY_SERVICES_PACKAGE],
    classNamePatterns: [
      'com.google.android.gms.auth.api.credentials.assistedsignin.ui.*',
      'com.google.android.gms.auth.api.signin.ui.SignInActivity',
      'com.google.android.gms.common.account.*AccountPickerActivity',
      'com.google.android.gms.identitycredentials.ui.CredentialChooserActivity',
      'com.google.android.gms.signin.activity.SignInActivity',
    ],
  },
  {
    reason: 'Allowed apps ask to turn location on.',
    packageNames: [PLAY_SERVICES_PACKAGE],
    classNamePatterns: ['com.google.android.location.settings.LocationSettingsCheckerActivity'],
  },
  {
    reason: 'Allowed apps scan barcodes. The Quick Settings scanner opens links and stays blocked.',
    packageNames: [PLAY_SERVICES_PACKAGE],
    classNamePatterns: ['com.google.android.gms.mlkit.barcode.ui.BarcodeScanningActivity*'],
  },
  {
    reason: 'Allowed apps sign in with a saved password or passkey.',
    packageNames: ['com.android.credentialmanager'],
    classNamePatterns: ['com.android.credentialmanager.CredentialSelectorActivity'],
  },
  {
    reason: 'Allowed apps print.',
    packageNames: ['com.android.printspooler'],
    classNamePatterns: ['com.android.printspooler.ui.PrintActivity'],
  },
  {
    reason: 'An allowed VPN app asks for consent to connect.',
    packageNames: ['com.android.vpndialogs'],
    classNamePatterns: ['com.android.vpndialogs.ConfirmDialog'],
  },
  {
    reason: 'Allowed apps attach files. The file manager in the same package stays blocked.',
    packageNames: FILE_PICKER_PACKAGES,
    classNamePatterns: [
      'com.android.documentsui.picker.PickActivity',
      'com.android.documentsui.DocumentsActivity',
    ],
    condition: 'gallery',
  },
  {
    reason: 'The dialer shows the progress of a USSD code, such as a balance request, here.',
    packageNames: [PHONE_PACKAGE],
    classNamePatterns: ['com.android.phone.MMIDialogActivity'],
    condition: 'dialer',
  },
  {
    reason: 'The Wi-Fi button opens this panel. The rest of Settings stays blocked.',
    packageNames: [ANDROID_SETTINGS_PACKAGE],
    classNamePatterns: ['com.android.settings.panel.SettingsPanelActivity'],
    condition: 'wifiButton',
  },
  {
    reason: "The connectivity panel asks for a network's password here.",
    packageNames: [ANDROID_SETTINGS_PACKAGE],
    classNamePatterns: ['com.android.settings.wifi.WifiDialogActivity'],
    condition: 'wifiButton',
  },
];
