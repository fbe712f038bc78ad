import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/primitives/button';
import { SectionHeading } from '../../../ui/primitives/section-heading';
import { Text } from '../../../ui/primitives/text';

interface ExpandableSectionProps<T> {
  title: string;
  /** Shown at the right end of the heading. */
  note?: string;
  items: T[];
  initialCount: number;
  renderItem: (item: T) => ReactElement;
}

const PAGE_SIZE = 50;

/** A section that shows its first items and more on request, so that a long file renders quickly. */
export function ExpandableSection<T>({
  title,
  note,
  items,
  initialCount,
  renderItem,
}: ExpandableSectionProps<T>): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;
  const moreLabel = `Show ${Math.min(items.length - visibleCount, PAGE_SIZE)} more`;
  return (
    <View>
      <SectionHeading title={title}>
        <Text variant="meta" color="ink2">
          {note}
        </Text>
      </SectionHeading>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="plain"
          label={moreLabel}
          accessibleLabel={`${moreLabel}: ${title}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
