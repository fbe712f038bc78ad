import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_COMMUNITY_PAGE_COUNT } from '../../domain/community/protocol';
import { ComparisonIllustration } from '../../ui/drawings/comparison-wheel';
import { Fill, Row, Stack } from '../../ui/layout/stack';
import { Icon } from '../../ui/primitives/icon';
import { Text } from '../../ui/primitives/text';
import { createStylesHook, ThemeContext } from '../../ui/theme/theme-context';
import { COVER_THEME } from '../../ui/theme/themes';
import { RADII, SPACING } from '../../ui/theme/tokens';

const FACTS = [
  { icon: Layers, text: 'The community’s aroma chart for a blend, with your own laid over it.' },
  {
    icon: Users,
    text: `A chart needs ${MIN_COMMUNITY_PAGE_COUNT} shared pages and a connection. Many blends may have none yet.`,
  },
  { icon: BookOpen, text: 'Everything else in your journal is free, with or without Premium.' },
];

/** What premium is, and what it is not. */
export function PremiumSummary(): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="lg">
      <ThemeContext value={COVER_THEME}>
        <View style={styles.cover}>
          <ComparisonIllustration size={136} />
          <View>
            <Text variant="section" color="foil" align="center" headingLevel={2}>
              The community palate
            </Text>
            <Text variant="excerpt" align="center">
              What other collectors found
            </Text>
          </View>
        </View>
      </ThemeContext>
      <Stack>
        {FACTS.map(({ icon, text }) => (
          <Row key={text} gap="md">
            <Icon icon={icon} color="gilt" />
            <Fill>
              <Text>{text}</Text>
            </Fill>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.page,
    backgroundColor: colors.cover,
  },
}));
