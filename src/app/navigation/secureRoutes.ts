import type { RouteParams } from '../../shared/navigation';

const SECURE_ROUTES = new Set<string | undefined>([
  'PinPad',
  'ForgotPin',
  'ChangePin',
  'RecoveryCode',
] satisfies (keyof RouteParams)[]);

/** True for a route that shows a PIN or a recovery code. */
export function isSecureRoute(routeName: string | undefined): boolean {
  return SECURE_ROUTES.has(routeName);
}
