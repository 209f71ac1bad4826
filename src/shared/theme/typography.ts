import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { ZenMaruGothic_500Medium } from '@expo-google-fonts/zen-maru-gothic/500Medium';
import { ZenMaruGothic_700Bold } from '@expo-google-fonts/zen-maru-gothic/700Bold';
import Feather from '@expo/vector-icons/Feather';

export const FONT_SOURCES = {
  Outfit_400Regular,
  Outfit_600SemiBold,
  Outfit_700Bold,
  ZenMaruGothic_500Medium,
  ZenMaruGothic_700Bold,
  ...Feather.font,
};

export type FontWeight = 'regular' | 'semibold' | 'bold';

export const fontFamilies = {
  latin: { regular: 'Outfit_400Regular', semibold: 'Outfit_600SemiBold', bold: 'Outfit_700Bold' },
  japanese: { regular: 'ZenMaruGothic_500Medium', semibold: 'ZenMaruGothic_700Bold', bold: 'ZenMaruGothic_700Bold' },
} as const;

// CJK punctuation, kana, kanji, and full-width and half-width forms.
const JAPANESE_PATTERN = /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef]/;

export const containsJapanese = (text: string) => JAPANESE_PATTERN.test(text);

/** React Native has no font fallback list, so each text takes the family of its own script. */
export function getFontFamily(text: string, weight: FontWeight): string {
  return fontFamilies[containsJapanese(text) ? 'japanese' : 'latin'][weight];
}

export const textVariants = {
  display: { fontSize: 34, lineHeight: 40, weight: 'bold' },
  headline: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 28, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  label: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  detail: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;

/** The font scale limit for text in a control or grid whose size is fixed. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
