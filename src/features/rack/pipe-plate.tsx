import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredWidth } from '../../ui/layout/use-measured-width';
import { PipePicture } from './pipe-picture';

const MAX_PHOTO_WIDTH = 440;
const MAX_DRAWING_WIDTH = 260;

/** The pipe's picture at full size. */
export function PipePlate(props: Omit<ComponentProps<typeof PipePicture>, 'width'>): ReactElement {
  const [width, measureProps] = useMeasuredWidth();
  const maxWidth = props.photoBase64 === null ? MAX_DRAWING_WIDTH : MAX_PHOTO_WIDTH;
  return (
    <View {...measureProps} style={styles.plate}>
      <PipePicture isUncropped {...props} width={Math.min(width || maxWidth, maxWidth)} />
    </View>
  );
}

const styles = StyleSheet.create({ plate: { alignItems: 'center' } });
