import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Blend, BlendReference } from '../../domain/catalog/blend-facts';
import { FieldError } from '../../ui/fields/field';
import { Stack } from '../../ui/layout/stack';
import { IconButton } from '../../ui/primitives/icon-button';
import { createStylesHook } from '../../ui/theme/theme-context';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { BlendSearchPanel } from './blend-search-panel';
import { BlendSummary } from './blend-summary';

interface BlendPickerProps {
  value: BlendReference | null;
  onPick: (reference: BlendReference, blend: Blend) => void;
  onClear: () => void;
  error?: string;
}

/** The chosen blend, or the search that finds one. */
export function BlendPicker({ value, onPick, onClear, error }: BlendPickerProps): ReactElement {
  const styles = useStyles();
  if (!value) {
    return (
      <Stack gap="xs">
        <FieldError error={error} />
        <BlendSearchPanel onPick={onPick} />
      </Stack>
    );
  }
  return (
    <View style={styles.chosen}>
      <BlendSummary reference={value} nameVariant="section" />
      <IconButton label="Change blend" icon={X} color="ink2" onPress={onClear} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chosen: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.page,
  },
}));
