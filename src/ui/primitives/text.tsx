import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/theme-context';
import type { ColorName } from '../theme/themes';
import { TEXT_STYLES, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Marks the text as a heading. Each screen has one of level 1. */
  headingLevel?: 1 | 2 | 3;
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

export function Text({
  variant = 'control',
  color = 'ink',
  align,
  headingLevel,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  return (
    <NativeText
      {...headingProps}
      {...props}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
