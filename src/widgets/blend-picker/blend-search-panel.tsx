import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getReferenceKey } from '../../domain/blends/suggested-blends';
import type { Blend, BlendReference } from '../../domain/catalog/blend-facts';
import { formatBlendName } from '../../domain/catalog/blend-name';
import { SearchField } from '../../ui/fields/search-field';
import { Button } from '../../ui/primitives/button';
import { Text } from '../../ui/primitives/text';
import { Touchable } from '../../ui/primitives/touchable';
import { createStylesHook } from '../../ui/theme/theme-context';
import { SPACING } from '../../ui/theme/tokens';
import { BlendSummary } from './blend-summary';
import { CustomBlendSheet } from './custom-blend-sheet';
import { useBlendChoices } from './use-blend-choices';

export function BlendSearchPanel({
  onPick,
}: {
  onPick: (reference: BlendReference, blend: Blend) => void;
}): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const choices = useBlendChoices(query);
  const hasQuery = query.trim() !== '';

  function pickFirstResult(): void {
    if (hasQuery && choices[0]) onPick(choices[0].reference, choices[0].blend);
  }

  return (
    <View>
      <SearchField
        autoFocus
        label="Search for a blend"
        value={query}
        onChange={setQuery}
        onSubmit={pickFirstResult}
      />
      <View role="list" aria-label="Blends">
        {choices.map(({ reference, blend, reason }, index) => (
          <View key={getReferenceKey(reference)} role="listitem">
            <Touchable
              isNamedByContent
              label={formatBlendName(reference.formerName ?? blend)}
              onPress={() => onPick(reference, blend)}
              style={[styles.choice, index === 0 ? styles.firstChoice : styles.divider]}
            >
              <BlendSummary reference={reference} nameVariant="row" />
              <Text variant="label" color="ink2">
                {reason}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
      {choices.length === 0 && (
        <Text role="status" variant="meta" color="ink2" style={styles.hint}>
          {hasQuery
            ? 'No blend in the catalog matches.'
            : 'Type a name, a house, or initials such as SG FVF.'}
        </Text>
      )}
      {hasQuery && (
        <Button
          variant="plain"
          icon={Plus}
          label="Add as a custom blend"
          onPress={() => setIsCreating(true)}
          style={styles.add}
        />
      )}
      {isCreating && (
        <CustomBlendSheet
          initialName={query.trim()}
          onCreated={(blend) => onPick({ blendId: blend.id, formerName: null }, blend)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  firstChoice: { marginTop: SPACING.xs },
  divider: { borderTopWidth: 1, borderColor: colors.rule },
  hint: { marginTop: SPACING.sm },
  add: { alignSelf: 'flex-start' },
}));
