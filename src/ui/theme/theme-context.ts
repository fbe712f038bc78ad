import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT_THEME, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the styles that `buildStyles` derives from the current theme. Each theme is built once. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByTheme = new Map<Theme, T>();
  function getStyles(theme: Theme): T {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles(): T {
    return getStyles(useTheme());
  };
}
