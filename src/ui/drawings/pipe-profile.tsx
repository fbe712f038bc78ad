import { memo, useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import type { Pipe } from '../../domain/records/schemas';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { joinSubpaths, LINE_PROPS, roundCoordinate } from './geometry';
import { choosePipeShape, PIPE_BOX, PIPE_PATHS } from './pipe-shapes';

const BRIAR_GRAIN = joinSubpaths(44, (index) => {
  const x = roundCoordinate(index * 1.9 + 0.7 * Math.sin(index * 0.9) - 6);
  return `M${x} 8q0 28 7 54`;
});

interface PipeProfileProps extends Pick<Pipe, 'shape' | 'material'> {
  width: number;
}

/** A decorative side view, for a pipe that has no photo. */
export const PipeProfile = memo(function PipeProfile({
  shape,
  material,
  width,
}: PipeProfileProps): ReactElement {
  const { ink, page } = useTheme().colors;
  const clipPathId = useId();
  const { stummel, stem, details } = PIPE_PATHS[choosePipeShape(shape, material)];
  const scale = width / PIPE_BOX.width;
  return (
    <Drawing width={width} height={PIPE_BOX.height * scale}>
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={stummel} />
        </ClipPath>
      </Defs>
      <G transform={`scale(${scale})`} {...LINE_PROPS} stroke={ink}>
        <Path d={stummel} fill={page} strokeWidth={1.1} />
        {material === 'briar' && <Path d={BRIAR_GRAIN} clipPath={`url(#${clipPathId})`} strokeWidth={0.38} />}
        <Path d={stem} fill={ink} strokeWidth={0.8} />
        {details !== undefined && <Path d={details} strokeWidth={0.9} />}
      </G>
    </Drawing>
  );
});
