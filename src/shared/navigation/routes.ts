import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A system screen that the setup checklist opens. */
export type SetupTarget = 'home' | 'admin' | 'usage' | 'overlay' | 'battery' | 'appInfo';

export interface BlockParams {
  packageName: string;
  /** The allowed app that was in front when the block happened. */
  hostPackageName: string | null;
  isStillVisible: boolean;
}

/** Route parameters never hold a PIN, a hash, a salt or a recovery code. */
export type RouteParams = {
  Home: undefined;
  Setup: { initialTarget: SetupTarget } | undefined;
  PinPad: { setupTarget: SetupTarget } | undefined;
  ForgotPin: undefined;
  Block: BlockParams;
  Settings: undefined;
  AllowedApps: undefined;
  ArrangeApps: undefined;
  DeviceFeatures: undefined;
  RecentlyBlocked: undefined;
  ChangePin: undefined;
  RecoveryCode: { isPinVerified: boolean };
  DeviceOwner: undefined;
  Appearance: undefined;
  Language: undefined;
  ImportConfig: undefined;
  ExitKiosk: undefined;
  About: undefined;
};

export type PageProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
