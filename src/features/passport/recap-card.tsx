import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import type { Volume } from '../../domain/journal/volumes';
import { StampThumbnail } from '../../ui/drawings/stamp-thumbnail';
import { Fill } from '../../ui/layout/stack';
import { Card } from '../../ui/primitives/card';
import { Icon } from '../../ui/primitives/icon';
import { Text } from '../../ui/primitives/text';
import { Touchable } from '../../ui/primitives/touchable';
import { SPACING } from '../../ui/theme/tokens';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { getStampFacts } from '../../widgets/page-stamp-facts';

const STAMP_COUNT = 2;

export function RecapCard({ volume: { year, pages } }: { volume: Volume }): ReactElement {
  const navigation = useAppNavigation();
  const { getBlendName } = useBlendLookup();
  const hasPages = pages.length > 0;
  const card = (
    <Card style={styles.card}>
      {pages.slice(0, STAMP_COUNT).map((page, index) => (
        <View key={page.id} style={index > 0 && styles.overlappingStamp}>
          <StampThumbnail facts={getStampFacts(page, getBlendName(page))} size={48} />
        </View>
      ))}
      <Fill>
        <Text variant="row">Year recap</Text>
        <Text variant="meta" color="ink2">
          {hasPages ? `${year} on one signed page` : `It begins with your first page of ${year}.`}
        </Text>
      </Fill>
      {hasPages && <Icon icon={Share} color="action" />}
    </Card>
  );
  if (!hasPages) return card;
  return (
    <Touchable
      isNamedByContent
      label="Year recap"
      onPress={() => navigation.navigate('YearRecap', { year: String(year) })}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  overlappingStamp: { top: SPACING.sm, marginLeft: -SPACING.gutter },
});
