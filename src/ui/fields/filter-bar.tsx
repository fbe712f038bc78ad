import ListFilter from 'lucide-react-native/icons/list-filter';
import ListX from 'lucide-react-native/icons/list-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row } from '../layout/stack';
import { IconButton } from '../primitives/icon-button';
import { SPACING } from '../theme/tokens';
import { SearchField } from './search-field';

interface FilterBarProps {
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
  onSearchFocus?: () => void;
  /** Called when the chips are put away, so that no filter stays in effect unseen. */
  onClearFilters: () => void;
  /** The filter chips. */
  children: ReactNode;
}

/** A search field, with a button that reveals filter chips. */
export function FilterBar({
  searchLabel,
  query,
  onQueryChange,
  onSearchFocus,
  onClearFilters,
  children,
}: FilterBarProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleFilters(): void {
    if (isExpanded) onClearFilters();
    setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <Row gap="xs" style={styles.searchRow}>
        <Fill>
          <SearchField label={searchLabel} value={query} onChange={onQueryChange} onFocus={onSearchFocus} />
        </Fill>
        <IconButton
          label={isExpanded ? 'Clear filters' : 'Filters'}
          icon={isExpanded ? ListX : ListFilter}
          onPress={toggleFilters}
        />
      </Row>
      {isExpanded && (
        <Row canWrap style={styles.chips}>
          {children}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { marginRight: -SPACING.sm },
  chips: { marginTop: SPACING.xs },
});
