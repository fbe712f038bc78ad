import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { PlainTab } from '../ui/layout/plain-tab';
import { Button } from '../ui/primitives/button';
import { EmptyState } from '../ui/primitives/empty-state';
import { useAppNavigation } from './navigation/use-app-navigation';
import { RecentlyDeletedLink } from './recently-deleted-link';

const COLLECTION_BY_TAB = { Journal: 'pages', Cellar: 'cellarItems', Rack: 'pipes' } as const;

interface EmptyTabProps extends ComponentProps<typeof EmptyState> {
  tabTitle: keyof typeof COLLECTION_BY_TAB;
  addLabel: string;
  onAdd: () => void;
  extraAction?: ReactNode;
}

/** The Journal, Cellar or Rack before its first record: add one, or import many. */
export function EmptyTab({
  tabTitle,
  addLabel,
  onAdd,
  extraAction,
  children,
  ...emptyState
}: EmptyTabProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PlainTab title={tabTitle}>
      {children}
      <EmptyState {...emptyState}>
        <Button icon={Plus} label={addLabel} onPress={onAdd} />
        <Button variant="plain" label="Import a spreadsheet" onPress={() => navigation.navigate('Import')} />
        {extraAction}
      </EmptyState>
      <RecentlyDeletedLink collection={COLLECTION_BY_TAB[tabTitle]} />
    </PlainTab>
  );
}
