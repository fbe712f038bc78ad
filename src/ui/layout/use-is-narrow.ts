import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme/tokens';
import { useIsWide } from './use-is-wide';

/** At the default text size. */
const MIN_REGULAR_WIDTH = 330;

/** Whether a list is too narrow for its regular layout, on a small phone or with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const listWidth = useIsWide() ? SIZES.listPane : width;
  return listWidth / fontScale < MIN_REGULAR_WIDTH;
}
