import { memo, useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import {
  buildPlacementTransform,
  getCenteredPlacement,
  LINE_PROPS,
  type Box,
  type Placement,
} from './geometry';
import { buildBandPath, getRosettePath, type Rosette } from './guilloche-paths';

const ROSETTE_BOX_SIZE = 200;
const ROSETTE: Rosette = { radius: 86, amplitude: 13, lobeCount: 17, curveCount: 6 };

export function GuillocheRosetteGraphic(placement: Placement): ReactElement {
  const { gilt } = useTheme().colors;
  return (
    <G transform={buildPlacementTransform(placement, ROSETTE_BOX_SIZE)}>
      <Path
        d={getRosettePath(ROSETTE)}
        {...LINE_PROPS}
        stroke={gilt}
        strokeOpacity={0.2}
        strokeWidth={0.45}
      />
    </G>
  );
}

export const GuillocheRosette = memo(function GuillocheRosette({ size }: { size: number }): ReactElement {
  return (
    <Drawing width={size} height={size}>
      <GuillocheRosetteGraphic {...getCenteredPlacement(size)} />
    </Drawing>
  );
});

export function GuillocheBandGraphic({ x, y, width, height }: Box): ReactElement {
  const { gilt } = useTheme().colors;
  const path = useMemo(() => buildBandPath(width, height), [width, height]);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={path} {...LINE_PROPS} stroke={gilt} strokeOpacity={0.45} strokeWidth={0.5} />
    </G>
  );
}

export function GuillocheBand({ width, height }: { width: number; height: number }): ReactElement {
  return (
    <Drawing width={width} height={height}>
      <GuillocheBandGraphic x={0} y={0} width={width} height={height} />
    </Drawing>
  );
}
