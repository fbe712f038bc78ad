import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Drawing } from '../../../ui/drawings/drawing';
import { FlavorWheelGraphic } from '../../../ui/drawings/flavor-wheel';
import { getCenteredPlacement } from '../../../ui/drawings/geometry';
import { Row, Stack } from '../../../ui/layout/stack';
import { useWrappingStyle } from '../../../ui/layout/use-wrapping-style';
import { Card } from '../../../ui/primitives/card';
import { Icon, type IconComponent } from '../../../ui/primitives/icon';
import { Text } from '../../../ui/primitives/text';
import { Touchable } from '../../../ui/primitives/touchable';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';

const WHEEL_SIZE = 88;
const BADGE_SIZE = 36;
const MIN_TEXT_WIDTH = 140;

interface ChartPlaceholderProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** Makes the whole card a button. */
  action?: { label: string; onPress: () => void };
}

/** An empty wheel beside the reason that there is no chart. */
export function ChartPlaceholder({ icon, title, message, action }: ChartPlaceholderProps): ReactElement {
  const styles = useStyles();
  const textStyle = useWrappingStyle(MIN_TEXT_WIDTH);
  const card = (
    <Card style={styles.card}>
      <View style={styles.wheel}>
        <Drawing width={WHEEL_SIZE} height={WHEEL_SIZE}>
          <FlavorWheelGraphic wheel="aroma" intensities={[]} {...getCenteredPlacement(WHEEL_SIZE)} />
        </Drawing>
        <View style={styles.badge}>
          <Icon icon={icon} size={18} />
        </View>
      </View>
      <Stack gap="xs" style={textStyle}>
        <Text variant="row">{title}</Text>
        <Text variant="meta" color="ink2">
          {message}
        </Text>
        {action && (
          <Row gap="xs">
            <Text variant="controlStrong" color="action">
              {action.label}
            </Text>
            <Icon icon={ChevronRight} size={16} color="action" />
          </Row>
        )}
      </Stack>
    </Card>
  );
  if (!action) return card;
  return (
    <Touchable isNamedByContent label={`${title}. ${message} ${action.label}`} onPress={action.onPress}>
      {card}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  wheel: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.page,
  },
}));
