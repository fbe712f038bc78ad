import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/primitives/button';
import { SectionHeading } from '../../../ui/primitives/section-heading';
import { Text } from '../../../ui/primitives/text';
import { SPACING } from '../../../ui/theme/tokens';

interface ExpandableSectionProps<T> {
  title: string;
  /** Shown at the right end of the heading. */
  note?: string;
  items: T[];
  initialCount: number;
  renderItem: (item: T) => ReactElement;
  /** Shown between the heading and the items. */
  children?: ReactNode;
}

const PAGE_SIZE = 50;

/** A section that shows its first items and more on request, so that a long file renders quickly. */
export function ExpandableSection<T>({
  title,
  note,
  items,
  initialCount,
  renderItem,
  children,
}: ExpandableSectionProps<T>): ReactElement | null {
  const [addedCount, setAddedCount] = useState(0);
  const visibleCount = initialCount + addedCount;
  if (items.length === 0) return null;
  const moreLabel = `Show ${Math.min(items.length - visibleCount, PAGE_SIZE)} more`;
  return (
    <View>
      <SectionHeading title={title}>
        <Text variant="meta" color="ink2">
          {note}
        </Text>
      </SectionHeading>
      {Boolean(children) && <View style={styles.lead}>{children}</View>}
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="plain"
          label={moreLabel}
          accessibleLabel={`${moreLabel}: ${title}`}
          onPress={() => setAddedCount(addedCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lead: { paddingTop: SPACING.md } });
