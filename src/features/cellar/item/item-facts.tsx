import type { ReactElement } from 'react';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useToday } from '../../../data/hooks/use-today';
import { CELLAR_STATE_LABELS, getCellarState, isInCellar } from '../../../domain/cellar/cellar-state';
import { getContainerName } from '../../../domain/cellar/container-name';
import { formatAge, getCellarAge, hasOneYearBadge } from '../../../domain/cellar/item-age';
import { UNDATED_TEXT } from '../../../domain/cellar/item-fields';
import type { ItemGroup } from '../../../domain/cellar/item-groups';
import { formatDate } from '../../../domain/dates/format-date';
import { formatCompactMoney } from '../../../domain/quantities/money';
import { UNDATED, type Money } from '../../../domain/records/schemas';
import { joinDetails } from '../../../domain/text/format-text';
import { TinIcon } from '../../../ui/drawings/glyphs';
import { Fill, Row } from '../../../ui/layout/stack';
import { FactGrid } from '../../../ui/primitives/fact';
import { Icon } from '../../../ui/primitives/icon';
import { Text } from '../../../ui/primitives/text';
import { Badge, ONE_YEAR_LABEL } from '../badge';

export function ItemFacts({ group }: { group: ItemGroup }): ReactElement {
  const preferences = usePreferences();
  const today = useToday();
  const [item] = group;
  const hasSeveral = group.length > 1;
  const age = isInCellar(item) ? getCellarAge(item, today) : null;
  const formatAmount = (amount: Money | null): string | null =>
    amount && formatCompactMoney(amount, preferences.locale) + (hasSeveral ? ' each' : '');
  const formatItemDate = (date: string | null): string | null =>
    date === UNDATED ? UNDATED_TEXT : date && formatDate(date, preferences.locale);
  return (
    <>
      <Row gap="md">
        <Icon icon={TinIcon} size={36} color="gilt" />
        <Fill>
          <Text variant="row">
            {(hasSeveral ? `${group.length} × ` : '') + getContainerName(item, preferences)}
          </Text>
          <Text variant="meta" color="ink2">
            {joinDetails([CELLAR_STATE_LABELS[getCellarState(item)], age && formatAge(age)])}
          </Text>
        </Fill>
        {isInCellar(item) && hasOneYearBadge(item, today) && <Badge label={ONE_YEAR_LABEL} />}
      </Row>
      <FactGrid
        facts={{
          Cost: formatAmount(item.cost),
          'Current value': formatAmount(item.value),
          Location: item.location,
          'Tin date': formatItemDate(item.tinDate),
          Purchased: formatItemDate(item.purchasedAt),
          Cellared: formatItemDate(item.cellaredAt),
          Opened: formatItemDate(item.openedAt),
        }}
      />
    </>
  );
}
