import { createContext, useContext } from 'react';

/** One meaning's colors: `text` for words and icons, `fill` for shapes, `tint` behind `text`. */
type ToneColors = { text: string; fill: string; tint: string };

/** Warnings use `fair`, errors use `poor`, and `none` is neutral. */
export type Tone = 'accent' | 'upload' | 'good' | 'fair' | 'poor' | 'none';

export type Theme = {
  colorScheme: 'dark' | 'light';
  colors: {
    background: string;
    surface: string;
    surfaceRaised: string;
    border: string;
    text: string;
    textSecondary: string;
    onAccent: string;
    backdrop: string;
  };
  tones: Record<Tone, ToneColors>;
};

/** 12% opacity. */
const TINT_ALPHA_HEX = '1F';

function createToneColors(text: string, fill: string = text): ToneColors {
  return { text, fill, tint: fill + TINT_ALPHA_HEX };
}

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: {
    background: '#0A0E17',
    surface: '#141B29',
    surfaceRaised: '#1E2739',
    border: '#28334A',
    text: '#F2F5FA',
    textSecondary: '#97A3BA',
    onAccent: '#04121C',
    backdrop: '#000000A6',
  },
  tones: {
    accent: createToneColors('#4CC9FF'),
    upload: createToneColors('#B99BFF'),
    good: createToneColors('#34D399'),
    fair: createToneColors('#FBBF24'),
    poor: createToneColors('#FF7485'),
    none: createToneColors('#8D99AF'),
  },
};

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: {
    background: '#F4F6FA',
    surface: '#FFFFFF',
    surfaceRaised: '#EAEEF5',
    border: '#DCE2EC',
    text: '#0E1525',
    textSecondary: '#556078',
    onAccent: '#FFFFFF',
    backdrop: '#0E152573',
  },
  tones: {
    accent: createToneColors('#0062CC'),
    upload: createToneColors('#6A40E0'),
    good: createToneColors('#067552', '#12A874'),
    fair: createToneColors('#955500', '#F5A800'),
    poor: createToneColors('#C22339', '#D92843'),
    none: createToneColors('#5D687E'),
  },
};

export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  screen: 20,
  section: 28,
} as const;

export const radii = { tile: 12, button: 16, card: 20, sheet: 28, full: 999 } as const;

export const sizes = { touchTarget: 44, buttonHeight: 54 } as const;

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
