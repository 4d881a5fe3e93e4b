import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER_RADIUS, SIDE_MARGIN, useColors } from '../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

type ToastKind = 'success' | 'error';
type ShowToast = (kind: ToastKind, text: string) => void;

const DURATIONS_MS: Record<ToastKind, number> = { success: 3000, error: 6000 };
/** Clears a screen's primary action and the lock button. */
const BOTTOM_OFFSET = 96;

const ToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ kind: ToastKind; text: string } | null>(null);
  const showToast = useCallback<ShowToast>((kind, text) => setToast({ kind, text }), []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  const isError = toast?.kind === 'error';
  const backgroundColor = isError ? colors.errorText : colors.foreground;
  return (
    <ToastContext value={showToast}>
      {children}
      <View aria-live="polite" style={[styles.region, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        {toast && (
          <View accessible role="alert" style={[styles.toast, { backgroundColor }]}>
            <Glyph name={isError ? 'warning' : 'check'} tone="background" />
            <AppText variant="caption" tone="background">
              {toast.text}
            </AppText>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: CORNER_RADIUS,
  },
});
