import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme-context';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** An inline message that screen readers announce when it appears. */
export function Notice({ message, isError, action }: NoticeProps): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={[styles.notice, isError && styles.error]}>
      <Icon icon={isError ? CircleAlert : Info} size={18} color={isError ? 'red' : 'ink2'} />
      <Text
        role={isError ? 'alert' : 'status'}

        variant="meta"
        color={isError ? 'red' : 'ink'}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="plain" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.well,
  },
  error: { borderWidth: 1, borderColor: colors.red, backgroundColor: colors.page },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { maxWidth: '45%' },
}));
