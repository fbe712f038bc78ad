import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';
import type { BlendName } from '../../domain/catalog/blend-facts';
import { formatBlendName } from '../../domain/catalog/blend-name';
import { getWheelIntensities, type Flavors } from '../../domain/flavors/flavor-wheels';
import { buildPageZoneLines } from '../../domain/journal/machine-readable-zone';
import { hasFlavors } from '../../domain/palate/palate';
import type { Page, Signature } from '../../domain/records/schemas';
import { GuillocheRosetteGraphic } from '../drawings/guilloche';
import { LabelledWheelGraphic } from '../drawings/labelled-wheel';
import { SignatureGraphic } from '../drawings/signature-image';
import { StampGraphic, type StampFacts } from '../drawings/stamp';
import { fitText, toSingleLine, wrapText, type TextSizes } from '../drawings/text-layout';
import { useTheme } from '../theme/theme-context';
import { CONTENT, ImageFrame, Perforation, ZONE_LINE_LENGTH, type ShareImageProps } from './image-frame';
import { LabelText, TextLines } from './image-text';
import { PageImageHeading } from './page-image-heading';

const STAMP_CENTER = { x: 420, y: 112 };
const BODY_TOP = 239;
const FOOTER_TOP = 465;
const FOOTER_BOTTOM = 583;
const SIGNATURE_SIZE = { width: 150, height: 58 };
const NOTES_WIDTH_BESIDE_SIGNATURE = 296;
const BODY_NOTES_SIZES: TextSizes = [
  { fontSize: 26, maxLines: 5 },
  { fontSize: 21, maxLines: 6 },
  { fontSize: 17, maxLines: 8 },
];

interface PageImageProps extends ShareImageProps {
  page: Page;
  blendName: BlendName;
  stampFacts: StampFacts;
  /** For example, "Volume III · Page 14". */
  pageLabel: string;
  signature: Signature | null;
  /** The text to show. `page.notes` is never read, so null keeps the notes private. */
  notes: string | null;
}

function BodyWheels({ flavors, centerY }: { flavors: Flavors; centerY: number }): ReactElement {
  const sharedProps = { y: centerY, fontSize: 11.5 };
  return (
    <G>
      <LabelledWheelGraphic
        {...sharedProps}
        wheel="aroma"
        intensities={getWheelIntensities('aroma', flavors)}
        x={157}
        size={152}
      />
      <LabelledWheelGraphic
        {...sharedProps}
        wheel="tasteFeel"
        intensities={getWheelIntensities('tasteFeel', flavors)}
        x={386}
        size={108}
      />
    </G>
  );
}

function BodyNotes({ notes, centerY }: { notes: string; centerY: number }): ReactElement {
  const { lines, fontSize } = fitText(notes, CONTENT.width, BODY_NOTES_SIZES);
  const lineHeight = 1.4 * fontSize;
  const y = centerY - ((lines.length - 1) * lineHeight) / 2 + fontSize / 4;
  return <TextLines lines={lines} x={CONTENT.left} y={y} fontSize={fontSize} lineHeight={lineHeight} />;
}

function Footer({ notes, signature }: { notes: string; signature: Signature | null }): ReactElement {
  const { colors } = useTheme();
  const fontSize = 17;
  const maxWidth = signature ? NOTES_WIDTH_BESIDE_SIGNATURE : CONTENT.width;
  const lines = wrapText(notes, { fontSize, maxWidth, maxLines: 4 });
  const signatureX =
    notes === '' ? CONTENT.center - SIGNATURE_SIZE.width / 2 : CONTENT.right - SIGNATURE_SIZE.width;
  return (
    <G transform={`translate(0 ${FOOTER_TOP})`}>
      <Line x1={CONTENT.left} x2={CONTENT.right} stroke={colors.rule} />
      <TextLines lines={lines} x={CONTENT.left} y={30} fontSize={fontSize} lineHeight={24} />
      {signature && (
        <G transform={`translate(${signatureX} 0)`}>
          <SignatureGraphic signature={signature} x={0} y={19} {...SIGNATURE_SIZE} />
          <LabelText text="Signature of holder" x={SIGNATURE_SIZE.width / 2} y={94} textAnchor="middle" />
        </G>
      )}
    </G>
  );
}

/** A page as a share image. On a page with no flavors, the notes replace the empty wheels. */
export function PageImage({
  page,
  blendName,
  stampFacts,
  pageLabel,
  signature,
  notes,
  ...frameProps
}: PageImageProps): ReactElement {
  const notesText = toSingleLine(notes ?? '');
  const hasWheels = hasFlavors(page) || notesText === '';
  const footerNotes = hasWheels ? notesText : '';
  const hasFooter = footerNotes !== '' || signature !== null;
  const bodyCenterY = (BODY_TOP + (hasFooter ? FOOTER_TOP : FOOTER_BOTTOM)) / 2;

  return (
    <ImageFrame
      {...frameProps}
      label={`Share image of ${formatBlendName(blendName)}, stamp ${page.stampCode}`}
      paperTop={14}
      zoneLines={buildPageZoneLines({ page, blendName }, ZONE_LINE_LENGTH)}
    >
      <GuillocheRosetteGraphic {...STAMP_CENTER} size={236} />
      <StampGraphic facts={stampFacts} {...STAMP_CENTER} size={166} />
      <LabelText text={pageLabel} x={CONTENT.left} y={44} />
      <PageImageHeading page={page} blendName={blendName} />
      <Perforation y={BODY_TOP} />
      {hasWheels ? (
        <BodyWheels flavors={page.flavors} centerY={bodyCenterY} />
      ) : (
        <BodyNotes notes={notesText} centerY={bodyCenterY} />
      )}
      {hasFooter && <Footer notes={footerNotes} signature={signature} />}
    </ImageFrame>
  );
}
