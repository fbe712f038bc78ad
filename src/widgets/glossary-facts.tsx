import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CUT_DESCRIPTIONS, LEAF_DESCRIPTIONS, STYLE_DESCRIPTIONS } from '../domain/catalog/glossary';
import { capitalizeText } from '../domain/text/format-text';
import { Sheet } from '../ui/overlays/sheet';
import { Fact } from '../ui/primitives/fact';
import { Text } from '../ui/primitives/text';

const DESCRIPTIONS_BY_LABEL = { Style: STYLE_DESCRIPTIONS, Leaf: LEAF_DESCRIPTIONS, Cut: CUT_DESCRIPTIONS };

interface GlossaryFactProps {
  label: keyof typeof DESCRIPTIONS_BY_LABEL;
  terms: string[];
}

/** A blend's style, leaves or cut. A tap says what each of `terms` is. */
export function GlossaryFact({ label, terms }: GlossaryFactProps): ReactElement {
  const descriptions: Record<string, string> = DESCRIPTIONS_BY_LABEL[label];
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

export function StrengthFact({ strength }: { strength: number }): ReactElement {
  return <Fact label="Strength" value={`${strength} of 5`} />;
}
