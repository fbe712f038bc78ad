import { useMemo, type ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import type { BlendName } from '../../domain/catalog/blend-facts';
import { formatBlendName } from '../../domain/catalog/blend-name';
import { buildRecapZoneLines } from '../../domain/journal/machine-readable-zone';
import { sortByScore, type FamilyScore } from '../../domain/palate/palate';
import type { Recap } from '../../domain/passport/recap';
import type { Signature } from '../../domain/records/schemas';
import { formatCount } from '../../domain/text/format-text';
import { BarChartGraphic } from '../drawings/bar-chart';
import { GuillocheRosetteGraphic } from '../drawings/guilloche';
import { SignatureGraphic } from '../drawings/signature-image';
import { StampGraphic, type StampFacts } from '../drawings/stamp';
import { measureText, wrapText } from '../drawings/text-layout';
import { LIGHT_THEME } from '../theme/themes';
import { FONTS } from '../theme/tokens';
import { CONTENT, ImageFrame, Perforation, ZONE_LINE_LENGTH, type ShareImageProps } from './image-frame';
import { LabelText, TextLines } from './image-text';
import { arrangeRecapStamps } from './recap-stamps';

const { colors } = LIGHT_THEME;

const PERFORATION_Y = 419;
const FIRST_ROW_BASELINE = 479;
const PALATE_COLUMN = { x: CONTENT.left, width: 232 };
const RATED_COLUMN = { x: 304, width: 194 };
const MAX_BAR_COUNT = 5;
const MAX_NAME_LINES = 2;
const NAME_FONT_SIZE = 18;
const COUNT_COLUMNS = [
  { key: 'leaves', singular: 'Leaf', plural: 'Leaves', x: 358 },
  { key: 'houses', singular: 'House', plural: 'Houses', x: 428 },
  { key: 'origins', singular: 'Origin', plural: 'Origins', x: CONTENT.right },
] as const;

interface HeaderProps {
  year: number;
  /** For example, "Volume III". */
  volumeLabel: string;
  counts: Recap['counts'];
}

interface RecapImageProps extends HeaderProps, ShareImageProps {
  /** One for every page of the volume, in order of preference. */
  stamps: readonly StampFacts[];
  aromaScores: readonly FamilyScore[];
  /** From the highest rating down. */
  highestRatedBlends: readonly BlendName[];
  signature: Signature | null;
}

function Header({ year, volumeLabel, counts }: HeaderProps): ReactElement {
  return (
    <G>
      <LabelText text={`${volumeLabel} · The year in stamps`} x={CONTENT.left} y={30} fill={colors.foil} />
      <TextLines lines={[String(year)]} x={CONTENT.left} y={94} fontSize={66} fill={colors.foil} />
      {COUNT_COLUMNS.map(({ key, singular, plural, x }) => (
        <G key={key}>
          <TextLines
            lines={[String(counts[key])]}
            x={x}
            y={77}
            fontSize={30}
            textAnchor="end"
            fill={colors.foil}
          />
          <LabelText
            text={counts[key] === 1 ? singular : plural}
            x={x}
            y={94}
            textAnchor="end"
            fill={colors.foil}
          />
        </G>
      ))}
    </G>
  );
}

function StampCollage({ stamps }: Pick<RecapImageProps, 'stamps'>): ReactElement {
  const arrangement = useMemo(() => arrangeRecapStamps(stamps), [stamps]);
  const hiddenCount = stamps.length - arrangement.length;
  return (
    <G>
      <GuillocheRosetteGraphic x={CONTENT.center} y={264} size={296} />
      {arrangement.map((stampProps, index) => (
        <StampGraphic key={index} {...stampProps} />
      ))}
      <Perforation y={PERFORATION_Y} />
      {hiddenCount > 0 && (
        <G transform={`translate(${CONTENT.center} ${PERFORATION_Y})`}>
          <Rect x={-88} y={-7} width={176} height={14} fill={colors.page} />
          <LabelText
            text={`And ${formatCount(hiddenCount, 'more stamp')}`}
            x={0}
            y={4}
            textAnchor="middle"
            fill={colors.gilt}
          />
        </G>
      )}
    </G>
  );
}

function ColumnHeading({ text, x, width }: { text: string; x: number; width: number }): ReactElement {
  return (
    <G transform={`translate(${x} 455)`}>
      <LabelText text={text} x={0} y={-9} />
      <Line x2={width} stroke={colors.ink} strokeWidth={0.75} />
    </G>
  );
}

function EmptyColumnText({ text, x }: { text: string; x: number }): ReactElement {
  return (
    <TextLines
      lines={[text]}
      x={x}
      y={FIRST_ROW_BASELINE}
      fontFamily={FONTS.serifItalic}
      fontSize={17}
      fill={colors.ink2}
    />
  );
}

function PalateBars({ scores }: { scores: readonly FamilyScore[] }): ReactElement {
  const bars = sortByScore(scores).filter(({ score }) => score > 0);
  if (bars.length === 0) return <EmptyColumnText text="No flavor stood out" x={PALATE_COLUMN.x} />;
  return <BarChartGraphic bars={bars.slice(0, MAX_BAR_COUNT)} {...PALATE_COLUMN} y={461} />;
}

/** Leaves out the house when house and name do not fit on one line. */
function fitBlendName(blendName: BlendName): string {
  const fullName = formatBlendName(blendName);
  return measureText(fullName) * NAME_FONT_SIZE <= RATED_COLUMN.width ? fullName : blendName.name;
}

function HighestRatedNames({ names }: { names: readonly string[] }): ReactElement {
  const { x, width } = RATED_COLUMN;
  if (names.length === 0) return <EmptyColumnText text="No rated pages" x={x} />;
  const wrapOptions = {
    fontSize: NAME_FONT_SIZE,
    maxWidth: width,
    maxLines: names.length === 1 ? MAX_NAME_LINES : 1,
  };
  const lines = names.slice(0, MAX_NAME_LINES).flatMap((name) => wrapText(name, wrapOptions));
  return (
    <TextLines
      lines={lines}
      x={x}
      y={FIRST_ROW_BASELINE}
      fontFamily={FONTS.serifMedium}
      fontSize={NAME_FONT_SIZE}
      lineHeight={25}
    />
  );
}

/** A volume as a share image. */
export function RecapImage(props: RecapImageProps): ReactElement {
  const { year, volumeLabel, counts, stamps, aromaScores, highestRatedBlends, signature, ...frameProps } =
    props;
  const countries = stamps.flatMap(({ country }) => country ?? []);
  const zoneFacts = { year, volumeLabel, countries, leafCount: counts.leaves, houseCount: counts.houses };
  return (
    <ImageFrame
      {...frameProps}
      label={`Year recap for ${year}, with ${formatCount(stamps.length, 'stamp')}${signature ? ' and your signature' : ''}`}
      paperTop={112}
      zoneLines={buildRecapZoneLines(zoneFacts, ZONE_LINE_LENGTH)}
      header={<Header year={year} volumeLabel={volumeLabel} counts={counts} />}
    >
      <StampCollage stamps={stamps} />
      <ColumnHeading text="The year’s palate" {...PALATE_COLUMN} />
      <PalateBars scores={aromaScores} />
      <ColumnHeading text="Rated highest" {...RATED_COLUMN} />
      <HighestRatedNames names={highestRatedBlends.map(fitBlendName)} />
      {signature && <SignatureGraphic signature={signature} x={338} y={519} width={160} height={56} />}
    </ImageFrame>
  );
}
