import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Icon icon={icon} size={32} color="edge" />
      </View>
      <Text variant="section" align="center" headingLevel={2}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="ink2" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  ring: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: 48,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
  message: { maxWidth: 320 },
  actions: { alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.md },
}));
