import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WHEEL_IDS, WHEEL_LABELS } from '../../../domain/flavors/flavor-wheels';
import type { Page } from '../../../domain/records/schemas';
import { Fill, Stack } from '../../../ui/layout/stack';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { PageFacts } from './page-facts';
import { PageFooter } from './page-footer';
import { PageHeading } from './page-heading';
import { PageNotes } from './page-notes';
import { Perforation } from './perforation';
import { WheelDetail } from './wheel-detail';

export function PassportSpread({ page }: { page: Page }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.spread}>
      <Fill style={styles.leftPage}>
        <Stack style={styles.content}>
          <PageHeading page={page} />
          <PageFacts page={page} />
          <PageNotes page={page} />
        </Stack>
        <PageFooter page={page} />
      </Fill>
      <Perforation isVertical />
      <Fill>
        <Stack style={styles.content}>
          {WHEEL_IDS.map((wheel) => (
            <View key={wheel}>
              <Text variant="label" color="ink2" headingLevel={2}>
                {WHEEL_LABELS[wheel]}
              </Text>
              <WheelDetail wheel={wheel} flavors={page.flavors} initialRowCount={wheel === 'aroma' ? 3 : 0} />
            </View>
          ))}
        </Stack>
        <Text variant="mono" color="ink2" style={styles.stampCode}>
          {page.stampCode}
        </Text>
      </Fill>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  spread: {
    minHeight: 680,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.page + 5,
    borderWidth: 5,
    borderColor: colors.cover,
    backgroundColor: colors.page,
  },
  // Clips the stamp's guilloche at the fold.
  leftPage: { overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: 18, paddingTop: SPACING.gutter, paddingBottom: SPACING.sm },
  stampCode: { position: 'absolute', top: 18, right: 18 },
}));
