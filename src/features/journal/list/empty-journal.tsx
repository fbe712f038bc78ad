import type { ReactElement } from 'react';
import { LeafIcon } from '../../../ui/drawings/glyphs';
import { EmptyTab } from '../../../widgets/empty-tab';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { DraftNotice } from '../draft-notice';
import { ExistingJournalButton } from './existing-journal-button';

export function EmptyJournal(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyTab
      tabTitle="Journal"
      icon={LeafIcon}
      title="Your first page awaits"
      message="A blend and a rating make a page. It is stamped, signed and kept on this device."
      addLabel="New Page"
      onAdd={() => navigation.navigate('PageEditor')}
      extraAction={<ExistingJournalButton />}
    >
      <DraftNotice message="You have an unfinished page." />
    </EmptyTab>
  );
}
