import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Action } from '../../data/hooks/use-action';
import { usePhoto } from '../../data/hooks/use-photo';
import type { PipeFormValues, ValidPipeForm } from '../../domain/rack/pipe-form';
import { Row, Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { PipePlate } from './pipe-plate';

interface PhotoFieldProps {
  control: Control<PipeFormValues, unknown, ValidPipeForm>;
  picker: Action<[]>;
}

export function PhotoField({ control, picker }: PhotoFieldProps): ReactElement {
  const { field: photoId } = useController({ control, name: 'photoId' });
  const { field: newPhoto } = useController({ control, name: 'newPhotoBase64' });
  const [shape, material] = useWatch({ control, name: ['shape', 'material'] });
  const storedPhotoBase64 = usePhoto(photoId.value);
  const photoBase64 = newPhoto.value ?? storedPhotoBase64;

  function removePhoto(): void {
    photoId.onChange(null);
    newPhoto.onChange(null);
  }

  return (
    <Stack gap="xs">
      <PipePlate shape={shape} material={material} photoBase64={photoBase64} />
      <Row canWrap gap="xl" style={styles.actions}>
        <Button
          variant="plain"
          icon={ImagePlus}
          label={photoBase64 ? 'Replace photo' : 'Add a photo'}
          onPress={picker.run}
        />
        {photoBase64 !== null && <Button variant="plain" label="Remove photo" onPress={removePhoto} />}
      </Row>
      <Notice isError message={picker.error} />
    </Stack>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center' } });
