import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import type { Theme } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** Creates a hook that returns the styles for the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
