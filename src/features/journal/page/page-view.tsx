import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Page } from '../../../domain/records/schemas';
import { Fill, Stack } from '../../../ui/layout/stack';
import { ToolbarActions } from '../../../ui/layout/toolbar-actions';
import { useIsWide } from '../../../ui/layout/use-is-wide';
import { useMeasuredWidth } from '../../../ui/layout/use-measured-width';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';
import { DeleteSheet } from '../../../widgets/delete-sheet';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { DraftNotice } from '../draft-notice';
import { PassportLeaf } from './passport-leaf';
import { PassportSpread } from './passport-spread';

const MIN_SPREAD_WIDTH = 720;

interface PageViewProps {
  page: Page;
  toolbarStart: ReactNode;
  onDeleted?: () => void;
}

/** A page with its actions: one leaf of the passport, or an open spread where there is room. */
export function PageView({ page, toolbarStart, onDeleted }: PageViewProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [width, measureProps] = useMeasuredWidth();
  const [isDeleting, setIsDeleting] = useState(false);
  const pageId = page.id;

  function handleDeleted(): void {
    setIsDeleting(false);
    onDeleted?.();
  }

  return (
    <Fill style={isWide && styles.wideBackground}>
      <View style={[styles.bounds, styles.toolbar]}>
        {toolbarStart}
        <ToolbarActions
          actions={[
            { label: 'Edit', icon: PencilLine, onPress: () => navigation.navigate('PageEditor', { pageId }) },
            {
              label: 'Share image',
              icon: Share,
              onPress: () => navigation.navigate('SharePage', { pageId }),
            },
            { label: 'Delete', icon: Trash, onPress: () => setIsDeleting(true) },
          ]}
        />
      </View>
      <ScrollView contentContainerStyle={[styles.bounds, isWide ? styles.wideContent : styles.content]}>
        <Stack {...measureProps} gap="sm" style={styles.passport}>
          <DraftNotice pageId={pageId} message="This page has changes that are not saved yet." />
          {width >= MIN_SPREAD_WIDTH ? (
            <PassportSpread key={pageId} page={page} />
          ) : (
            <PassportLeaf key={pageId} page={page} />
          )}
        </Stack>
      </ScrollView>
      {isDeleting && (
        <DeleteSheet
          title="Delete this page?"
          collection="pages"
          ids={[pageId]}
          onDeleted={handleDeleted}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Fill>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  wideBackground: { backgroundColor: colors.well },
  bounds: { width: '100%', maxWidth: 960, alignSelf: 'center' },
  toolbar: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
  },
  content: { flexGrow: 1, paddingHorizontal: 10, paddingBottom: 10 },
  wideContent: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  passport: { flexGrow: 1 },
}));
