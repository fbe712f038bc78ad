import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { MIN_RATED_PAGE_COUNT, type EmptyPalateReason } from '../../domain/palate/palate';
import { PlainTab } from '../../ui/layout/plain-tab';
import { Button } from '../../ui/primitives/button';
import { EmptyState } from '../../ui/primitives/empty-state';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

const EXPLANATIONS: Record<EmptyPalateReason, { title: string; message: string }> = {
  tooFewPages: {
    title: `Record ${MIN_RATED_PAGE_COUNT} rated pages to see your palate`,
    message: 'It is drawn from the flavors that you find and the ratings that you give.',
  },
  noFlavors: {
    title: 'No flavors recorded yet',
    message: 'None of your rated pages has a flavor. Edit one and mark what you found on its wheels.',
  },
  noRatingAboveNeutral: {
    title: 'No page with flavors is rated above 2',
    message: 'Your palate shows what you like. Mark the flavors on a page that you rate 3 or more.',
  },
  noPositiveTotal: {
    title: 'Your ratings cancel out so far',
    message:
      'Each flavor that you liked weighs as much or more on pages rated 1. Mark more flavors on the pages that you liked.',
  },
};

export function EmptyPalate({ reason }: { reason: EmptyPalateReason }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PlainTab title="Palate">
      <EmptyState icon={ChartNoAxesColumn} {...EXPLANATIONS[reason]}>
        <Button
          variant="outline"
          label="Open the journal"
          onPress={() => navigation.navigate('Tabs', { screen: 'Journal' })}
        />
      </EmptyState>
    </PlainTab>
  );
}
