import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import type { BlendName } from '../../domain/catalog/blend-facts';
import { getDisplayHouse } from '../../domain/catalog/blend-name';
import type { Page } from '../../domain/records/schemas';
import { capitalizeText, joinDetails } from '../../domain/text/format-text';
import { RatingDiamondsGraphic } from '../drawings/rating-diamonds';
import { fitText, type TextSizes } from '../drawings/text-layout';
import { useTheme } from '../theme/theme-context';
import { FONTS } from '../theme/tokens';
import { CONTENT } from './image-frame';
import { TextLines } from './image-text';

/** The width to the left of the stamp. */
const HEADING_WIDTH = 280;
const NAME_SIZES: TextSizes = [
  { fontSize: 60, maxLines: 1 },
  { fontSize: 46, maxLines: 1 },
  { fontSize: 35, maxLines: 2 },
  { fontSize: 29, maxLines: 2 },
  { fontSize: 24, maxLines: 3 },
  { fontSize: 17, maxLines: 4 },
];
const HOUSE_SIZES: TextSizes = [
  { fontSize: 24, maxLines: 1 },
  { fontSize: 18, maxLines: 1 },
  { fontSize: 13, maxLines: 1 },
];
const FACTS_SIZES: TextSizes = [
  { fontSize: 17, maxLines: 1 },
  { fontSize: 15, maxLines: 1 },
  { fontSize: 13, maxLines: 1 },
];

/** The house, name, rating and leaf. The name grows upward from a fixed last baseline. */
export function PageImageHeading({ page, blendName }: { page: Page; blendName: BlendName }): ReactElement {
  const { colors } = useTheme();
  const name = fitText(blendName.name, HEADING_WIDTH, NAME_SIZES);
  const house = fitText(getDisplayHouse(blendName), HEADING_WIDTH, HOUSE_SIZES);
  const facts = joinDetails([capitalizeText(page.cut ?? ''), page.leaf.join(', ')]);

  const lineHeight = 1.08 * name.fontSize;
  const lastBaseline = page.rating === null ? 166 : 150;
  const nameBaseline = lastBaseline - (name.lines.length - 1) * lineHeight;
  const houseBaseline = nameBaseline - 0.75 * name.fontSize - 11;
  return (
    <G>
      <TextLines
        lines={house.lines}
        fontSize={Math.min(house.fontSize, 0.8 * name.fontSize)}
        x={CONTENT.left}
        y={houseBaseline}
        fontFamily={FONTS.serifItalic}
        fill={colors.ink2}
      />
      <TextLines {...name} x={CONTENT.left} y={nameBaseline} lineHeight={lineHeight} />
      {page.rating !== null && (
        <RatingDiamondsGraphic rating={page.rating} x={CONTENT.left} y={170} size={15} />
      )}
      <TextLines
        {...fitText(facts, CONTENT.width, FACTS_SIZES)}
        x={CONTENT.left}
        y={219}
        fill={colors.ink2}
      />
    </G>
  );
}
