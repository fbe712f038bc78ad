import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Cut, Style } from '../domain/catalog/blend-facts';
import { CUT_DESCRIPTIONS, LEAF_DESCRIPTIONS, STYLE_DESCRIPTIONS } from '../domain/catalog/glossary';
import { capitalizeText } from '../domain/text/format-text';
import { Sheet } from '../ui/overlays/sheet';
import { Fact } from '../ui/primitives/fact';
import { Text } from '../ui/primitives/text';

interface GlossaryFactProps {
  label: string;
  terms: string[];
  descriptions: Record<string, string>;
}

function GlossaryFact({ label, terms, descriptions }: GlossaryFactProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Fact label={label} value={capitalizeText(terms.join(', '))} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {terms.map((term) => (
            <View key={term}>
              <Text variant="row">{capitalizeText(term)}</Text>
              <Text color="ink2">
                {Object.hasOwn(descriptions, term) ? descriptions[term] : 'A name of your own.'}
              </Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

interface GlossaryFactsProps {
  style?: Style | null;
  leaf: string[];
  cut: Cut | null;
  strength: number | null;
}

/** A blend's facts for a `FactList`. Tapping the style, leaf or cut says what it is. */
export function GlossaryFacts({ style, leaf, cut, strength }: GlossaryFactsProps): ReactElement {
  return (
    <>
      {style && <GlossaryFact label="Style" terms={[style]} descriptions={STYLE_DESCRIPTIONS} />}
      <GlossaryFact label="Leaf" terms={leaf} descriptions={LEAF_DESCRIPTIONS} />
      {cut && <GlossaryFact label="Cut" terms={[cut]} descriptions={CUT_DESCRIPTIONS} />}
      {strength !== null && <Fact label="Strength" value={`${strength} of 5`} />}
    </>
  );
}
