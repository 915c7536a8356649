import type {PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from '@constants/colors/colors';
import {ColorsContext} from '@context/ColorsContext';
import type {Settings} from '@domain/settings/settings';

const createPaperTheme = (baseTheme: MD3Theme, colors: Colors): MD3Theme => ({
  ...baseTheme,
  colors: {
    ...baseTheme.colors,
    primary: colors.link,
    outlineVariant: colors.divider,
    surfaceVariant: colors.chip,
  },
});

const LIGHT_PAPER_THEME = createPaperTheme(MD3LightTheme, LIGHT_COLORS);
const DARK_PAPER_THEME = createPaperTheme(MD3DarkTheme, DARK_COLORS);

export const AppTheme = ({
  mode,
  children,
}: PropsWithChildren<{mode: Settings['themeMode']}>) => {
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  return (
    <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <ThemeProvider theme={isDark ? DARK_PAPER_THEME : LIGHT_PAPER_THEME}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeProvider>
    </ColorsContext>
  );
};
