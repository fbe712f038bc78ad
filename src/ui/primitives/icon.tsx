import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import type { ColorName } from '../theme/themes';

/** A Lucide icon or one of our own glyphs. */
export type IconComponent = ComponentType<{ size: number; color: string; strokeWidth: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ icon: Glyph, size = 22, color = 'ink2' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={size < 20 ? 2 : 1.6} />
    </View>
  );
}
