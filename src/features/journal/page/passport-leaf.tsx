import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Page } from '../../../domain/records/schemas';
import { Stack } from '../../../ui/layout/stack';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { PageFacts } from './page-facts';
import { PageFooter } from './page-footer';
import { PageHeading } from './page-heading';
import { PageNotes } from './page-notes';
import { PageWheels } from './page-wheels';
import { Perforation } from './perforation';

export function PassportLeaf({ page }: { page: Page }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.leaf}>
      <Stack style={styles.section}>
        <PageHeading page={page} />
        <PageFacts page={page} />
      </Stack>
      <Perforation />
      <Stack style={[styles.section, styles.body]}>
        <PageWheels flavors={page.flavors} />
        <PageNotes page={page} />
      </Stack>
      <PageFooter page={page} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  leaf: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.page,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
  section: { paddingHorizontal: 18, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  body: { flexGrow: 1 },
}));
