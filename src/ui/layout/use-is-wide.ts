import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme/tokens';

/** Whether the window has room for the rail and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIZES.wideBreakpoint;
}
