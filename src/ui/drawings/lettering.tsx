import type { ReactElement } from 'react';
import { G, Text } from 'react-native-svg';
import { FONTS } from '../theme/tokens';
import { roundCoordinate, toDegrees } from './geometry';
import { measureMonoCharacter, measureText, splitCharacters } from './text-layout';

const MIN_TRACKING = 0.6;
const ARC_STEP_RADIANS = 0.002;
/** Half the cap height of the monospaced font, in em. */
const HALF_CAP_HEIGHT = 0.35;

/** The ellipse through the centers of the letters. */
interface Arc {
  radiusX: number;
  radiusY: number;
  side: 'top' | 'bottom';
}

export interface LetteringLayout {
  /** The baseline, or the center of `arc`. */
  y: number;
  fontSize: number;
  tracking: number;
  maxWidth: number;
  arc?: Arc;
}

interface LetteringProps {
  text: string;
  layout: LetteringLayout;
  color: string;
}

/** Reduces the tracking, then the font size, until `text` is within `layout.maxWidth`. */
function fitLettering(text: string, layout: LetteringLayout): { fontSize: number; tracking: number } {
  const characterCount = splitCharacters(text).length;
  const widthInEms = measureText(text, measureMonoCharacter);
  const availableTracking = (layout.maxWidth - widthInEms * layout.fontSize) / characterCount;
  const tracking = Math.min(layout.tracking, Math.max(MIN_TRACKING, availableTracking));
  const fontSize = Math.min(layout.fontSize, (layout.maxWidth - tracking * characterCount) / widthInEms);
  return { fontSize, tracking };
}

/** Positions a letter at a signed `distance` along `arc`, from its midpoint. */
function buildArcTransform({ radiusX, radiusY, side }: Arc, distance: number): string {
  // The arc length of an ellipse has no closed form, so it is integrated numerically.
  let angle = 0;
  let length = 0;
  while (length < Math.abs(distance)) {
    length += Math.hypot(radiusX * Math.cos(angle), radiusY * Math.sin(angle)) * ARC_STEP_RADIANS;
    angle += Math.sign(distance) * ARC_STEP_RADIANS;
  }
  const direction = side === 'top' ? 1 : -1;
  const x = roundCoordinate(radiusX * Math.sin(angle));
  const y = roundCoordinate(-direction * radiusY * Math.cos(angle));
  const tangent = Math.atan2(radiusY * Math.sin(angle), radiusX * Math.cos(angle));
  return `translate(${x} ${y}) rotate(${roundCoordinate(direction * toDegrees(tangent))})`;
}

/** Monospaced text for stamps and seals, centered on x = 0, on a straight line or an arc. */
export function Lettering({ text, layout, color }: LetteringProps): ReactElement | null {
  if (!text) return null;
  const { arc, y } = layout;
  const { fontSize, tracking } = fitLettering(text, layout);
  const textProps = { fontFamily: FONTS.monoSemibold, fontSize, fill: color, textAnchor: 'middle' } as const;

  if (!arc) {
    // The offset cancels the tracking after the last letter.
    return (
      <Text {...textProps} x={tracking / 2} y={y} letterSpacing={tracking}>
        {text}
      </Text>
    );
  }

  const characters = splitCharacters(text);
  const measureRun = (run: string[]): number =>
    measureText(run.join(''), measureMonoCharacter) * fontSize + run.length * tracking;
  return (
    <G transform={`translate(0 ${y})`}>
      {characters.map((character, index) => {
        const distance =
          (measureRun(characters.slice(0, index)) - measureRun(characters.slice(index + 1))) / 2;
        return (
          <G key={index} transform={buildArcTransform(arc, distance)}>
            <Text {...textProps} x={0} y={fontSize * HALF_CAP_HEIGHT}>
              {character}
            </Text>
          </G>
        );
      })}
    </G>
  );
}
