import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { BlendName } from '../../../domain/catalog/blend-facts';
import { formatBlendName, getDisplayHouse } from '../../../domain/catalog/blend-name';
import { measureText } from '../../../ui/drawings/text-layout';
import { Text } from '../../../ui/primitives/text';
import { Touchable } from '../../../ui/primitives/touchable';
import { TEXT_STYLES, type TextVariant } from '../../../ui/theme/tokens';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';

const MAX_NAME_FONT_SCALE = 1.4;

/** Whether `text` fits in about `lineCount` lines of `width`, with no word broken. */
function canFitText(text: string, variant: TextVariant, lineCount: number, width: number): boolean {
  const widthInEm = width / TEXT_STYLES[variant].fontSize;
  return (
    measureText(text) <= widthInEm * lineCount &&
    text.split(' ').every((word) => measureText(word) <= widthInEm)
  );
}

export function canFitTitle({ house, name }: BlendName, width: number): boolean {
  return canFitText(house, 'subtitle', 2, width) && canFitText(name, 'section', 3, width);
}

function getNameVariant(name: string, width: number): TextVariant {
  if (canFitText(name, 'hero', 1, width)) return 'hero';
  return canFitText(name, 'heroSmall', 2, width) ? 'heroSmall' : 'section';
}

interface BlendTitleProps {
  blendId: string;
  blendName: BlendName;
  width: number;
}

/** The house over the name, in the largest type that fits in `width`. It leads to the blend. */
export function BlendTitle({ blendId, blendName, width }: BlendTitleProps): ReactElement {
  const navigation = useAppNavigation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_NAME_FONT_SCALE);
  return (
    <Touchable
      role="link"
      label={`About ${formatBlendName(blendName)}`}
      onPress={() => navigation.push('Blend', { blendId })}
    >
      <Text variant="subtitle" color="ink2">
        {getDisplayHouse(blendName)}
      </Text>
      <Text
        variant={getNameVariant(blendName.name, width / fontScale)}
        headingLevel={1}
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
      >
        {blendName.name}
      </Text>
    </Touchable>
  );
}
