import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { createStylesHook } from '../theme/theme-context';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { HeaderBar } from './header-bar';
import { ScrollColumn } from './screen';
import { Fill, Stack } from './stack';
import { ToolbarActions } from './toolbar-actions';
import { useIsWide } from './use-is-wide';

const CARD_PADDING = 32;

interface RecordLayoutProps extends ComponentProps<typeof ToolbarActions> {
  toolbarStart: ReactNode;
  children: ReactNode;
}

/** A record under its toolbar. On a wide window it is a card on a darker background, as a journal page is. */
export function RecordLayout({ toolbarStart, actions, children }: RecordLayoutProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const maxWidth = SIZES.column + (isWide ? 2 * CARD_PADDING : 0);
  return (
    <Fill style={isWide && styles.background}>
      <HeaderBar maxWidth={maxWidth} left={toolbarStart} right={<ToolbarActions actions={actions} />} />
      <ScrollColumn contentContainerStyle={{ maxWidth }}>
        <Stack gap="lg" style={isWide && styles.card}>
          {children}
        </Stack>
      </ScrollColumn>
    </Fill>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  background: { backgroundColor: colors.well },
  card: {
    flexGrow: 1,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.page,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
}));
