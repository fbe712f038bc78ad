import type { ReactElement } from 'react';
import { usePreferences } from '../../data/hooks/use-preferences';
import { formatDate } from '../../domain/dates/format-date';
import type { Honor } from '../../domain/passport/honors';
import { joinDetails } from '../../domain/text/format-text';
import { Seal } from '../../ui/drawings/seal';
import { Fill, Row, Stack } from '../../ui/layout/stack';
import { Sheet } from '../../ui/overlays/sheet';
import { Button } from '../../ui/primitives/button';
import { Fact, FactList } from '../../ui/primitives/fact';
import { Text } from '../../ui/primitives/text';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

interface HonorSheetProps {
  honor: Honor;
  period: string;
  onClose: () => void;
}

export function HonorSheet({ honor, period, onClose }: HonorSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { locale } = usePreferences();
  const { name, requirement, unit, entries, earningPage } = honor;

  function openPage(pageId: string): void {
    onClose();
    navigation.navigate('Page', { pageId });
  }

  return (
    <Sheet title={joinDetails([name, period])} onClose={onClose}>
      <Stack>
        <Row gap="lg">
          <Seal honorKey={honor.key} name={name} caption={period} isEarned={earningPage !== null} size={96} />
          <Fill>
            <Text variant="subtitle">For {requirement}.</Text>
          </Fill>
        </Row>
        {unit === 'leaves' && (
          <Text color="ink2">
            A variety that you choose on a page, such as Red Virginia, counts as a leaf of its own.
          </Text>
        )}
        <FactList>
          <Fact label="Earned" value={earningPage ? formatDate(earningPage.tastedAt, locale) : 'Not yet'} />
          <Fact label="On record" value={String(entries.length)} />
        </FactList>
        <Fact label={unit} value={joinDetails(entries.map((entry) => entry.name))} />
        {earningPage && (
          <Button
            variant="outline"
            label="Open the page that earned it"
            onPress={() => openPage(earningPage.id)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
