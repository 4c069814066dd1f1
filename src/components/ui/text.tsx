import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type Theme, type Tone, useTheme } from './theme';
import { getMaxFontScale, type TextVariant, textVariants } from './typography';

export type TextColor = Tone | 'primary' | 'secondary';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
};

export function getTextColor(theme: Theme, color: TextColor): string {
  if (color === 'primary') return theme.colors.text;
  if (color === 'secondary') return theme.colors.textSecondary;
  return theme.tones[color].text;
}

export function Text({
  variant = 'body',
  color = 'primary',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(textVariants[variant].fontSize)}
      {...textProps}
      style={[
        textVariants[variant],
        { color: getTextColor(theme, color) },
        variant.startsWith('metric') && styles.tabularFigures,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabularFigures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
