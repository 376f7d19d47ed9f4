export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';
export type Tone = 'success' | 'warning' | 'info' | 'danger' | 'neutral';
/** Tells categories apart. A status has a `Tone` instead. */
export type Tint = 'indigo' | 'teal' | 'orange' | 'plum' | 'slate';

const accent = '#62C268';

/** Colours that are identical in both schemes. */
const fixedColors = {
  accent,
  onAccent: '#06210B',
  accentShadow: 'rgba(98, 194, 104, 0.3)',
  destructive: '#BE2222',
  onDestructive: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.62)',
  /** The share of a progress bar that needs the user. */
  attention: '#E8A317',
  paper: '#FFFFFF',
  /** Translucent fills over the words that were read on a page. */
  matchOverlay: 'rgba(98, 194, 104, 0.16)',
  differenceOverlay: 'rgba(232, 163, 23, 0.26)',
  illustrationOutline: '#17592A',
  illustrationWindow: '#FFF2D6',
};

const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#F5F6F5',
  /** Background of dialogs and sheets. */
  elevated: '#FFFFFF',
  input: '#F1F1F1',
  border: '#E0E0E0',
  text: '#101410',
  secondaryText: '#5E655F',
  link: '#1B7230',
};

export interface Theme {
  scheme: ColorScheme;
  colors: typeof lightColors;
  tones: Record<Tone, { text: string; fill: string; stripe: string }>;
  tints: Record<Tint, { text: string; fill: string }>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    tones: {
      success: { text: '#1B7230', fill: '#E4F5E6', stripe: accent },
      warning: { text: '#8A5A00', fill: '#FFF2D6', stripe: '#8A5A00' },
      info: { text: '#1D5FC2', fill: '#E3EEFF', stripe: '#1D5FC2' },
      danger: { text: '#BE2222', fill: '#FDE8E8', stripe: '#BE2222' },
      neutral: { text: '#5E655F', fill: '#E9EAE9', stripe: '#5E655F' },
    },
    tints: {
      indigo: { text: '#4338A8', fill: '#E9E7FC' },
      teal: { text: '#0B6670', fill: '#DAF3F5' },
      orange: { text: '#9A4210', fill: '#FFE9D9' },
      plum: { text: '#8E2A72', fill: '#FBE5F4' },
      slate: { text: '#3D4F66', fill: '#E4EAF2' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: {
      ...fixedColors,
      background: '#000000',
      surface: '#1C1C1C',
      elevated: '#121212',
      input: '#222222',
      border: '#363636',
      text: '#FFFFFF',
      secondaryText: '#A9AFA9',
      link: '#7BD681',
    },
    tones: {
      success: { text: '#7BD681', fill: '#15301A', stripe: accent },
      warning: { text: '#F5C15A', fill: '#382B0E', stripe: '#F5C15A' },
      info: { text: '#8AB8FF', fill: '#14284A', stripe: '#8AB8FF' },
      danger: { text: '#FF8F8F', fill: '#401717', stripe: '#FF8F8F' },
      neutral: { text: '#B5BAB5', fill: '#2E2E2E', stripe: '#B5BAB5' },
    },
    tints: {
      indigo: { text: '#B9B2FF', fill: '#25214D' },
      teal: { text: '#7AD7E0', fill: '#0E3136' },
      orange: { text: '#FFB585', fill: '#3D210E' },
      plum: { text: '#F2A6DC', fill: '#3D1633' },
      slate: { text: '#B4C5DC', fill: '#202A38' },
    },
  },
};

export type TextColor = 'primary' | 'secondary' | Tone;

export function getTextColor(theme: Theme, color: TextColor): string {
  if (color === 'primary') {
    return theme.colors.text;
  }
  return color === 'secondary'
    ? theme.colors.secondaryText
    : theme.tones[color].text;
}
