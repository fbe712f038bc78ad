import type { ReactElement } from 'react';
import { usePreferences } from '../data/hooks/use-preferences';
import { useToday } from '../data/hooks/use-today';
import { getVerdict, isInCellar } from '../domain/cellar/cellar-state';
import { formatAge, getCellarAge } from '../domain/cellar/item-age';
import type { ItemGroup } from '../domain/cellar/item-groups';
import { describeState, formatQuantity } from '../domain/cellar/item-text';
import type { CalendarDate } from '../domain/dates/calendar-date';
import type { CellarItem } from '../domain/records/schemas';
import { joinDetails } from '../domain/text/format-text';
import { ListRow } from '../ui/primitives/list-row';
import { ExpandableList } from './expandable-list';
import { useAppNavigation } from './navigation/use-app-navigation';

/** The age of an item in the cellar, or the verdict on a finished one. */
function getHint(item: CellarItem, today: CalendarDate): string | undefined {
  const verdict = getVerdict(item);
  if (verdict !== null) return verdict ? 'Would buy again' : 'Would not buy again';
  const age = isInCellar(item) ? getCellarAge(item, today) : null;
  return age ? formatAge(age, 'short') : undefined;
}

/** One row for each group of a single blend, which opens that item's screen. */
export function CellarGroupLinks({ groups }: { groups: ItemGroup[] }): ReactElement {
  const navigation = useAppNavigation();
  const preferences = usePreferences();
  const today = useToday();
  return (
    <ExpandableList
      rows={groups}
      expandLabel="Show more items"
      renderRow={(group) => {
        const [item] = group;
        return (
          <ListRow
            key={item.id}
            label={joinDetails([
              formatQuantity(group, preferences),
              item.formerName?.house,
              describeState(item, preferences.locale),
              isInCellar(item) && item.location,
            ])}
            hint={getHint(item, today)}
            onPress={() => navigation.push('CellarItem', { itemId: item.id })}
          />
        );
      }}
    />
  );
}
