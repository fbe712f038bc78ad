import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../primitives/button';
import type { IconComponent } from '../primitives/icon';
import { IconButton } from '../primitives/icon-button';
import { Row } from './stack';
import { useIsWide } from './use-is-wide';

interface ToolbarAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

/** Icons alone on a phone; icons with their labels on a wide window. */
export function ToolbarActions({ actions }: { actions: ToolbarAction[] }): ReactElement {
  const isWide = useIsWide();
  return (
    <Row gap={isWide ? 'gutter' : 'xs'} style={!isWide && styles.icons}>
      {actions.map((action) =>
        isWide ? (
          <Button key={action.label} variant="plain" {...action} />
        ) : (
          <IconButton key={action.label} {...action} />
        ),
      )}
    </Row>
  );
}

// Aligns the last icon, not its touch target, with the gutter.
const styles = StyleSheet.create({ icons: { marginRight: -10 } });
