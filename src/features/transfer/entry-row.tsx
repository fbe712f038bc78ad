import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout/stack';
import { Icon, type IconComponent } from '../../ui/primitives/icon';
import { Text } from '../../ui/primitives/text';
import { createStylesHook } from '../../ui/theme/theme-context';
import { SPACING } from '../../ui/theme/tokens';

interface EntryRowProps {
  title: string;
  details: string;
  icon?: IconComponent;
  /** Shown at the right end. */
  children?: ReactNode;
}

const MIN_TEXT_WIDTH = 110;

/** A ruled row with a title over its details. With large text, `children` move below them. */
export function EntryRow({ title, details, icon, children }: EntryRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Row canWrap gap="md" style={styles.row}>
      {icon && <Icon icon={icon} />}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="row">{title}</Text>
        <Text variant="meta" color="ink2">
          {details}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderColor: colors.rule },
  text: { flexGrow: 1, flexShrink: 1 },
}));
