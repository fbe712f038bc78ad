import type { ReactElement } from 'react';
import { G, Text, type TextAnchor } from 'react-native-svg';
import type { Point } from '../drawings/geometry';
import { LIGHT_THEME } from '../theme/themes';
import { FONTS, TEXT_STYLES } from '../theme/tokens';

const { colors } = LIGHT_THEME;

/** `y` is the first baseline. */
interface TextProps extends Point {
  fill?: string;
  textAnchor?: TextAnchor;
}

interface TextLinesProps extends TextProps {
  lines: string[];
  fontSize: number;
  fontFamily?: string;
  lineHeight?: number;
}

export function TextLines(props: TextLinesProps): ReactElement {
  const { lines, y, lineHeight = props.fontSize, ...textProps } = props;
  return (
    <G>
      {lines.map((line, index) => (
        <Text
          key={index}
          fontFamily={FONTS.serif}
          fill={colors.ink}
          {...textProps}
          y={y + index * lineHeight}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}

export function LabelText({ text, ...textProps }: TextProps & { text: string }): ReactElement {
  const { fontFamily, fontSize, letterSpacing } = TEXT_STYLES.label;
  return (
    <Text
      fontFamily={fontFamily}
      fontSize={fontSize}
      letterSpacing={letterSpacing}
      fill={colors.ink2}
      {...textProps}
    >
      {text.toUpperCase()}
    </Text>
  );
}
