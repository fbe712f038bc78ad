import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { APPEARANCE } from '../data/appearance';
import { useDeviceValue } from '../data/hooks/use-device-value';
import { ThemeContext } from '../ui/theme/theme-context';
import { DARK_THEME, LIGHT_THEME } from '../ui/theme/themes';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useDeviceValue(APPEARANCE);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => void setBackgroundColorAsync(theme.colors.paper), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
