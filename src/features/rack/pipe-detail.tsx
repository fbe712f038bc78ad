import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { usePhoto } from '../../data/hooks/use-photo';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useRecords } from '../../data/hooks/use-records';
import { formatDate } from '../../domain/dates/format-date';
import { formatCompactMoney } from '../../domain/quantities/money';
import type { Pipe } from '../../domain/records/schemas';
import { getText } from '../../domain/records/versioned-text';
import { capitalizeText } from '../../domain/text/format-text';
import { RecordLayout } from '../../ui/layout/record-layout';
import { FactGrid } from '../../ui/primitives/fact';
import { RecordHeading } from '../../ui/primitives/record-heading';
import { Text } from '../../ui/primitives/text';
import { DeleteSheet } from '../../widgets/delete-sheet';
import { LinkedPages } from '../../widgets/linked-pages';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { OtherVersions } from '../../widgets/other-versions';
import { BestBlends } from './best-blends';
import { PipeDisposal } from './pipe-disposal';
import { PipePlate } from './pipe-plate';

interface PipeDetailProps {
  pipe: Pipe;
  toolbarStart?: ReactNode;
  onDeleted?: () => void;
}

export function PipeDetail({ pipe, toolbarStart, onDeleted }: PipeDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const { locale } = usePreferences();
  const photoBase64 = usePhoto(pipe.photoId);
  const allPages = useRecords('pages').active;
  const pages = useMemo(() => allPages.filter((page) => page.pipeId === pipe.id), [allPages, pipe.id]);
  const [isDeleting, setIsDeleting] = useState(false);
  const model = pipe.name || pipe.shape;
  const story = getText(pipe, 'story');
  const actions = [
    {
      label: 'Edit',
      icon: PencilLine,
      onPress: () => navigation.navigate('PipeEditor', { pipeId: pipe.id }),
    },
    { label: 'Delete', icon: Trash, onPress: () => setIsDeleting(true) },
  ];
  return (
    <>
      <RecordLayout toolbarStart={toolbarStart} actions={actions}>
        <RecordHeading overline={model && pipe.maker} title={model || pipe.maker || 'Unnamed pipe'} />
        <PipePlate shape={pipe.shape} material={pipe.material} photoBase64={photoBase64} />
        <FactGrid
          facts={{
            Shape: pipe.shape,
            Material: pipe.material && capitalizeText(pipe.material),
            Provenance: pipe.provenance && capitalizeText(pipe.provenance),
            Acquired: pipe.acquiredAt && formatDate(pipe.acquiredAt, locale),
            Price: pipe.price && formatCompactMoney(pipe.price, locale),
          }}
        />
        {story !== '' && (
          <Text selectable variant="subtitle">
            {story}
          </Text>
        )}
        <OtherVersions collection="pipes" record={pipe} field="story" />
        <PipeDisposal pipe={pipe} />
        <BestBlends pages={pages} />
        <LinkedPages title="Its pages" pages={pages} emptyMessage="Pages that name this pipe appear here." />
      </RecordLayout>
      {isDeleting && (
        <DeleteSheet
          title="Delete this pipe?"
          collection="pipes"
          ids={[pipe.id]}
          onDeleted={() => onDeleted?.()}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
