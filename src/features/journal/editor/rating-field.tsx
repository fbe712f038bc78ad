import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RatingDiamond } from '../../../ui/drawings/rating-diamonds';
import { FieldError } from '../../../ui/fields/field';
import { Row } from '../../../ui/layout/stack';
import { useWrappingStyle } from '../../../ui/layout/use-wrapping-style';
import { Text } from '../../../ui/primitives/text';
import { Touchable } from '../../../ui/primitives/touchable';
import { RADII, SIZES, SPACING } from '../../../ui/theme/tokens';

const RATINGS = [1, 2, 3, 4, 5];
const MIN_LABEL_WIDTH = 56;

interface RatingFieldProps {
  rating: number | null;
  error?: string;
  onChange: (rating: number) => void;
}

export function RatingField({ rating, error, onChange }: RatingFieldProps): ReactElement {
  const labelStyle = useWrappingStyle(MIN_LABEL_WIDTH);
  return (
    <View style={styles.field}>
      <Row canWrap>
        <Row canWrap gap="md" style={labelStyle}>
          <Text variant="label" color="ink2">
            Rating
          </Text>
          <Text color="ink2">{rating !== null && `${rating} of 5`}</Text>
        </Row>
        <View role="radiogroup" aria-label="Rating" style={styles.options}>
          {RATINGS.map((value) => (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === rating}
              label={`${value} of 5`}
              onPress={() => onChange(value)}
              style={styles.option}
            >
              <RatingDiamond isFilled={value <= (rating ?? 0)} size={24} />
            </Touchable>
          ))}
        </View>
      </Row>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACING.sm },
  options: { flexDirection: 'row', marginRight: -10 },
  option: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});
