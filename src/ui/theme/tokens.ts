import type { TextStyle } from 'react-native';

export const FONTS = {
  serif: 'Newsreader_400Regular',
  serifItalic: 'Newsreader_400Regular_Italic',
  serifMedium: 'Newsreader_500Medium',
  sans: 'HankenGrotesk_400Regular',
  sansSemibold: 'HankenGrotesk_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
  monoSemibold: 'IBMPlexMono_600SemiBold',
} as const;

/** Newsreader sits high in its line box, so its styles are padded at the top. */
function createSerifStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle & { fontSize: number } {
  return { fontFamily, fontSize, lineHeight, paddingTop: Math.round(fontSize / 6) };
}

export const TEXT_STYLES = {
  hero: createSerifStyle(FONTS.serif, 44, 52),
  heroSmall: createSerifStyle(FONTS.serif, 32, 34),
  title: createSerifStyle(FONTS.serif, 36, 44),
  section: createSerifStyle(FONTS.serif, 24, 30),
  subtitle: createSerifStyle(FONTS.serifItalic, 19, 24),
  row: createSerifStyle(FONTS.serifMedium, 18, 22),
  prose: createSerifStyle(FONTS.serif, 17, 24),
  excerpt: createSerifStyle(FONTS.serifItalic, 15, 20),
  control: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 20 },
  controlStrong: { fontFamily: FONTS.sansSemibold, fontSize: 15, lineHeight: 20 },
  meta: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  metaStrong: { fontFamily: FONTS.sansSemibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.sans, fontSize: 11, lineHeight: 14 },
  captionStrong: { fontFamily: FONTS.sansSemibold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: FONTS.sansSemibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;

export const RADII = { chip: 8, field: 10, button: 12, page: 16 } as const;

export const SIZES = {
  touchTarget: 44,
  chip: 34,
  button: 52,
  formRow: 48,
  rail: 88,
  listPane: 390,
  /** The widest that a single column of content grows. */
  column: 640,
  /** The widest that a drawing with its controls beside it grows. */
  twoColumns: 900,
  /** From this window width, the rail replaces the tab bar and lists gain a detail pane. */
  wideBreakpoint: 900,
} as const;
