import { Platform, useWindowDimensions } from 'react-native';
import { SIZES } from '../theme/tokens';

const MIN_TABLET_HEIGHT = 500;

/** Whether the window has room for the rail and two panes. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  const isPhoneInLandscape = Platform.OS !== 'web' && height < MIN_TABLET_HEIGHT;
  return width >= SIZES.wideBreakpoint && !isPhoneInLandscape;
}
