import type { ReactElement, ReactNode } from 'react';
import { Fill, Row } from '../../ui/layout/stack';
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

/** A ruled row with a title over its details. */
export function EntryRow({ title, details, icon, children }: EntryRowProps): ReactElement {
  return (
    <Row gap="md" style={useStyles().row}>
      {icon && <Icon icon={icon} />}
      <Fill>
        <Text variant="row">{title}</Text>
        <Text variant="meta" color="ink2">
          {details}
        </Text>
      </Fill>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderColor: colors.rule },
}));
