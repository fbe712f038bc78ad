import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STYLES, type Style } from '../../domain/catalog/blend-facts';
import { STYLE_DESCRIPTIONS } from '../../domain/catalog/glossary';
import type { CandidateFilter, Scope } from '../../domain/palate/candidates';
import { ChipGroup } from '../../ui/fields/chip-group';
import { ChipScroller } from '../../ui/fields/chip-scroller';
import { MenuChip } from '../../ui/fields/menu-chip';
import { createOptions, type Option } from '../../ui/fields/option';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/primitives/text';

const STYLE_OPTIONS: Option<Style | null>[] = [{ value: null, label: 'All' }, ...createOptions(STYLES)];
const SCOPE_OPTIONS: Option<Scope>[] = [
  { value: 'all', label: 'All blends' },
  { value: 'inProduction', label: 'Still made' },
  { value: 'inCellar', label: 'In my cellar' },
];

export interface FilterProps {
  filter: CandidateFilter;
  onChange: (filter: CandidateFilter) => void;
}

export function RecommendationFilters({ filter, onChange }: FilterProps): ReactElement {
  return (
    <View>
      <Row canWrap style={styles.heading}>
        <Text variant="section" headingLevel={2}>
          Close to your taste
        </Text>
        <MenuChip
          label="Choose from"
          options={SCOPE_OPTIONS}
          value={filter.scope}
          onChange={(scope) => onChange({ ...filter, scope })}
        />
      </Row>
      <ChipScroller>
        <ChipGroup
          label="Style"
          options={STYLE_OPTIONS}
          value={filter.style}
          onChange={(style) => onChange({ ...filter, style })}
        />
      </ChipScroller>
      {filter.style !== null && (
        <Text variant="meta" color="ink2">
          {STYLE_DESCRIPTIONS[filter.style]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
