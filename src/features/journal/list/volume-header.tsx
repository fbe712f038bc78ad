import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Volume } from '../../../domain/journal/volumes';
import { formatCount } from '../../../domain/text/format-text';
import { Row } from '../../../ui/layout/stack';
import { Icon } from '../../../ui/primitives/icon';
import { Rule } from '../../../ui/primitives/rule';
import { Text } from '../../../ui/primitives/text';
import { Touchable } from '../../../ui/primitives/touchable';
import { SPACING } from '../../../ui/theme/tokens';

interface VolumeHeaderProps {
  volume: Volume;
  /** The volume's number and page count are unknown until every page has been read. */
  isLoaded: boolean;
  isCollapsed: boolean;
  onToggle: () => void;
}

export function VolumeHeader({ volume, isLoaded, isCollapsed, onToggle }: VolumeHeaderProps): ReactElement {
  const [volumeLabel, pageCount] = isLoaded ? [volume.label, formatCount(volume.pages.length, 'page')] : [];
  return (
    <Touchable
      label={[volume.year, volumeLabel, pageCount].filter(Boolean).join(', ')}
      aria-expanded={!isCollapsed}
      onPress={onToggle}
      style={styles.header}
    >
      <Row gap="xs">
        <Row style={styles.title}>
          <Text variant="section">{volume.year}</Text>
          <Text variant="subtitle" color="ink2" numberOfLines={1} style={styles.volumeLabel}>
            {volumeLabel}
          </Text>
        </Row>
        <Text variant="meta" color="ink2">
          {pageCount}
        </Text>
        <Icon icon={isCollapsed ? ChevronRight : ChevronDown} size={14} />
      </Row>
      <Rule variant="double" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, justifyContent: 'flex-end', gap: 2, marginHorizontal: SPACING.gutter },
  title: { flex: 1, alignItems: 'baseline' },
  volumeLabel: { flexShrink: 1, fontSize: 17 },
});
