import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Row } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { DeleteSheet } from '../../widgets/delete-sheet';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

export function CustomBlendActions({ blendId }: { blendId: string }): ReactElement {
  const navigation = useAppNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Row canWrap gap="xl">
      <Button
        variant="plain"
        icon={PencilLine}
        label="Edit blend"
        onPress={() => navigation.navigate('CustomBlendEditor', { blendId })}
      />
      <Button variant="plain" icon={Trash} label="Delete blend" onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <DeleteSheet
          title="Delete this blend?"
          collection="customBlends"
          ids={[blendId]}
          onDeleted={() => navigation.goBack()}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Row>
  );
}
