import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { buildPaperTheme } from '@/config/libraryThemes';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import type { Appearance } from '@/services/device/appearance';

const ThemeContext = createContext<Theme>(LIGHT_THEME);

interface Props {
  appearance?: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance = 'system', children }: Props): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
