export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

type TextVariantStyle = {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
};

/** Inter is drawn for small sizes and needs tighter spacing as it grows. */
function createVariant(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
): TextVariantStyle {
  const letterSpacing = fontSize >= 20 ? -0.025 * fontSize : 0;
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

export const textVariants = {
  title: createVariant('bold', 32, 40),
  heading: createVariant('semibold', 20, 26),
  button: createVariant('semibold', 17, 22),
  bodyLarge: createVariant('regular', 17, 24),
  body: createVariant('regular', 15, 21),
  bodyStrong: createVariant('semibold', 15, 21),
  caption: createVariant('regular', 13, 18),
  label: createVariant('semibold', 13, 18),
  axis: createVariant('regular', 11, 14),
  metricSmall: createVariant('bold', 22, 28),
  metricMedium: createVariant('bold', 36, 44),
  metricLarge: createVariant('bold', 42, 50),
  metricExtraLarge: createVariant('bold', 60, 70),
  metricHero: createVariant('bold', 104, 116),
};
export type TextVariant = keyof typeof textVariants;

/** Reading text follows the system's text size up to 200%. Text that is already large grows less. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 36) return 1;
  if (fontSize >= 32 || fontSize <= 11) return 1.3;
  if (fontSize >= 20) return 1.6;
  return 2;
}

const QUANTITY_PATTERN = /(\d) (ms|s|min|h|m|km|ft|mi|kB|MB|GB|Mbit)\b/g;

/** Replaces the space between each number and its unit in `text` with a no-break space. */
export function preventUnitWrapping(text: string): string {
  return text.replace(QUANTITY_PATTERN, '$1\u00A0$2');
}
