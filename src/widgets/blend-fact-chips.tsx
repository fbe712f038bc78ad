import type { ReactElement, ReactNode } from 'react';
import { CUTS, STYLES, type Cut, type Style } from '../domain/catalog/blend-facts';
import { COUNTRY_CODES, getCountryName } from '../domain/catalog/countries';
import { CUT_DESCRIPTIONS, LEAF_DESCRIPTIONS, STYLE_DESCRIPTIONS } from '../domain/catalog/glossary';
import { LEAVES } from '../domain/catalog/leaves';
import type { Page } from '../domain/records/schemas';
import { capitalizeText } from '../domain/text/format-text';
import { MenuChip } from '../ui/fields/menu-chip';
import { MultiMenuChip } from '../ui/fields/multi-menu-chip';
import type { Option } from '../ui/fields/option';
import { Row } from '../ui/layout/stack';

export type BlendFacts = Pick<Page, 'leaf' | 'cut' | 'country' | 'strength'>;

export const UNKNOWN_OPTION: Option<null> = { value: null, label: 'Unknown' };
export const STYLE_OPTIONS: Option<Style>[] = STYLES.map((style) => ({
  value: style,
  label: style,
  description: STYLE_DESCRIPTIONS[style],
}));

const LEAF_OPTIONS = LEAVES.map((leaf) => ({
  value: leaf,
  label: leaf,
  description: LEAF_DESCRIPTIONS[leaf],
}));
const CUT_OPTIONS: Option<Cut | null>[] = [
  ...CUTS.map((cut) => ({ value: cut, label: capitalizeText(cut), description: CUT_DESCRIPTIONS[cut] })),
  UNKNOWN_OPTION,
];
const COUNTRY_OPTIONS = [
  ...COUNTRY_CODES.map((code) => ({ value: code, label: getCountryName(code) })),
  UNKNOWN_OPTION,
];
const STRENGTH_OPTIONS = [
  ...['Mild', 'Mild to medium', 'Medium', 'Medium to strong', 'Strong'].map((description, index) => ({
    value: index + 1,
    label: `Strength ${index + 1} of 5`,
    description,
  })),
  UNKNOWN_OPTION,
];

interface BlendFactChipsProps {
  facts: BlendFacts;
  onChange: (facts: BlendFacts) => void;
  /** Further chips. */
  children?: ReactNode;
}

/** Leaf, cut, country and strength, each a chip that opens its options with their meanings. */
export function BlendFactChips({ facts, onChange, children }: BlendFactChipsProps): ReactElement {
  return (
    <Row canWrap>
      <MultiMenuChip
        label="Leaf"
        options={LEAF_OPTIONS}
        values={facts.leaf}
        onChange={(leaf) => onChange({ ...facts, leaf })}
      />
      <MenuChip
        label="Cut"
        options={CUT_OPTIONS}
        value={facts.cut}
        onChange={(cut) => onChange({ ...facts, cut })}
      />
      <MenuChip<string | null>
        label="Country"
        options={COUNTRY_OPTIONS}
        value={facts.country}
        onChange={(country) => onChange({ ...facts, country })}
      />
      <MenuChip<number | null>
        label="Strength"
        options={STRENGTH_OPTIONS}
        value={facts.strength}
        onChange={(strength) => onChange({ ...facts, strength })}
      />
      {children}
    </Row>
  );
}
