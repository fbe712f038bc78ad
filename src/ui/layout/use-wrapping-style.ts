import { useWindowDimensions, type FlexStyle } from 'react-native';

/**
 * For a child of a wrapping row: it fills the row, and takes a line of its own when it would be narrower than
 * `minWidth`, which grows with the text size.
 */
export function useWrappingStyle(minWidth: number): FlexStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
}
