import { memo, type ReactElement } from 'react';
import { Image } from 'react-native';
import type { Pipe } from '../../domain/records/schemas';
import { PipeProfile } from '../../ui/drawings/pipe-profile';
import { useTheme } from '../../ui/theme/theme-context';
import { RADII } from '../../ui/theme/tokens';

interface PipePictureProps extends Pick<Pipe, 'shape' | 'material'> {
  photoBase64: string | null;
  width: number;
  /** Shows the whole photo instead of a wide crop. */
  isUncropped?: boolean;
}

/** The pipe's photo, or else a drawn profile of its shape. */
export const PipePicture = memo(function PipePicture({
  photoBase64,
  width,
  isUncropped,
  shape,
  material,
}: PipePictureProps): ReactElement {
  const { colors } = useTheme();
  if (photoBase64 === null) return <PipeProfile shape={shape} material={material} width={width} />;
  return (
    <Image
      accessibilityLabel="Photo of the pipe"
      source={{ uri: `data:image/jpeg;base64,${photoBase64}` }}
      resizeMode={isUncropped ? 'contain' : 'cover'}
      style={{
        width,
        height: width * (isUncropped ? 0.75 : 0.6),
        borderRadius: RADII.chip,
        backgroundColor: colors.well,
      }}
    />
  );
});
