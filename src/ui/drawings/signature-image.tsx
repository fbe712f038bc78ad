import { memo, type ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import type { Signature } from '../../domain/records/schemas';
import { useTheme } from '../theme/theme-context';
import { FONTS } from '../theme/tokens';
import { Drawing } from './drawing';
import { LINE_PROPS, type Point } from './geometry';
import { fitSignaturePath } from './signature-fit';
import { measureText, toSingleLine } from './text-layout';

const STROKE_WIDTH = 1.4;
/** The largest font size of a typed name, as a fraction of the box's height. */
const MAX_FONT_SIZE_RATIO = 0.6;

interface SignatureImageProps {
  signature: Signature;
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner of the box, in which the signature is centered. */
export function SignatureGraphic({ signature, ...box }: SignatureImageProps & Point): ReactElement {
  const color = useTheme().stampInks.blue;

  if (signature.kind === 'drawn') {
    const { x, y, scale } = fitSignaturePath(signature.path, box, STROKE_WIDTH);
    return (
      <G transform={`translate(${x} ${y}) scale(${scale})`}>
        <Path d={signature.path} {...LINE_PROPS} stroke={color} strokeWidth={STROKE_WIDTH / scale} />
      </G>
    );
  }

  const name = toSingleLine(signature.name);
  const fontSize = Math.min(box.height * MAX_FONT_SIZE_RATIO, box.width / measureText(name));
  return (
    <Text
      x={box.x + box.width / 2}
      y={box.y + box.height / 2 + fontSize / 4}
      textAnchor="middle"
      fontFamily={FONTS.serifItalic}
      fontSize={fontSize}
      fill={color}
    >
      {name}
    </Text>
  );
}

export const SignatureImage = memo(function SignatureImage(props: SignatureImageProps): ReactElement {
  return (
    <Drawing width={props.width} height={props.height} label="Signature">
      <SignatureGraphic {...props} x={0} y={0} />
    </Drawing>
  );
});
