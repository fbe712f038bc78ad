import { HankenGrotesk_400Regular } from '@expo-google-fonts/hanken-grotesk/400Regular';
import { HankenGrotesk_600SemiBold } from '@expo-google-fonts/hanken-grotesk/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { FONTS } from './tokens';

/** The bundled font files by family name. */
export const FONT_ASSETS = {
  [FONTS.serif]: Newsreader_400Regular,
  [FONTS.serifItalic]: Newsreader_400Regular_Italic,
  [FONTS.serifMedium]: Newsreader_500Medium,
  [FONTS.sans]: HankenGrotesk_400Regular,
  [FONTS.sansSemibold]: HankenGrotesk_600SemiBold,
  [FONTS.mono]: IBMPlexMono_500Medium,
  [FONTS.monoSemibold]: IBMPlexMono_600SemiBold,
};
