export type Tone = 'brand' | 'right' | 'wrong' | 'warning' | 'upcoming' | 'neutral';

/** `fill` is for shapes and icons, `soft` for grounds, and `text` reads on any ground at 4.5:1. */
interface Hue {
  fill: string;
  soft: string;
  text: string;
}

export interface Palette extends Record<Tone, Hue> {
  isDark: boolean;
  page: string;
  card: string;
  /** Tiles that sit on a card, and sheets. */
  raised: string;
  divider: string;
  /** The edge of a control, at 3:1. */
  outline: string;
  text: string;
  secondary: string;
  muted: string;
  /** Text on `brand.fill`, or on any tone's `text`. */
  onFill: string;
  scrim: string;
}

export const LIGHT: Palette = {
  isDark: false,
  page: '#FFFFFF',
  card: '#F7F7FA',
  raised: '#FFFFFF',
  divider: '#EFEEF4',
  outline: '#8E8D9B',
  text: '#17171C',
  secondary: '#4A4A55',
  muted: '#696876',
  onFill: '#FFFFFF',
  scrim: 'rgba(14, 14, 18, 0.45)',
  brand: { fill: '#5A55D9', soft: '#F3F1FB', text: '#443FBF' },
  right: { fill: '#43A45F', soft: '#E4F4E8', text: '#1F7039' },
  wrong: { fill: '#DE5B5B', soft: '#FBE9E8', text: '#B3302F' },
  warning: { fill: '#F2B33D', soft: '#FBF1DF', text: '#8A5A00' },
  upcoming: { fill: '#D6619C', soft: '#F9E7F1', text: '#A8326F' },
  neutral: { fill: '#8E8D9B', soft: '#EFEEF4', text: '#4A4A55' },
};

export const DARK: Palette = {
  isDark: true,
  page: '#0E0E12',
  card: '#1E1E26',
  raised: '#17171C',
  divider: '#2A2A34',
  outline: '#737282',
  text: '#F4F4F7',
  secondary: '#B8B7C2',
  muted: '#A09FAC',
  onFill: '#0E0E12',
  scrim: 'rgba(0, 0, 0, 0.65)',
  brand: { fill: '#7B76E8', soft: '#25243E', text: '#9A95F0' },
  right: { fill: '#5FC27E', soft: '#1B2B23', text: '#5FC27E' },
  wrong: { fill: '#F07171', soft: '#321E21', text: '#F07171' },
  warning: { fill: '#F2B33D', soft: '#322819', text: '#F2B33D' },
  upcoming: { fill: '#E27AAE', soft: '#301F2B', text: '#E27AAE' },
  neutral: { fill: '#737282', soft: '#2A2A34', text: '#B8B7C2' },
};
