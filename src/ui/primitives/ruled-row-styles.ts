import { createStylesHook } from '../theme/theme-context';
import { SIZES, SPACING } from '../theme/tokens';

/** The frame of every row in a form, a settings list or a sheet of options. */
export const useRuledRowStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: SIZES.formRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
