import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/themes';
import { RADII, SIZES } from '../theme/tokens';
import { Icon, type IconComponent } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'action',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});
