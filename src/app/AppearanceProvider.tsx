import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { selectDeviceStatus } from '../entities/device-status';
import { selectPreferences } from '../entities/kiosk-settings';
import { createI18n, resolveLocale } from '../shared/i18n';
import { useAppSelector } from '../shared/state';
import { ColorsContext, createColors, getPalette } from '../shared/theme';

/** Provides the chosen theme and language, or the system's. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const isSystemDark = useColorScheme() === 'dark';
  const palette = useAppSelector(state => getPalette(selectPreferences(state).theme, isSystemDark));
  const locale = useAppSelector(state =>
    resolveLocale(selectPreferences(state).language, selectDeviceStatus(state).systemLocale),
  );
  const colors = useMemo(() => createColors(palette), [palette]);
  const i18n = useMemo(() => createI18n(locale), [locale]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorsContext value={colors}>
        <StatusBar barStyle={colors.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ColorsContext>
    </I18nextProvider>
  );
}
