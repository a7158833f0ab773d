export const LIGHT_PALETTE = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEAE4',
  text: '#161B19',
  textSecondary: '#535C57',
  controlBorder: '#79827D',
  divider: '#E0DED7',
  onAccent: '#FFFFFF',
  scrim: '#0E121180',
  attendance: '#2350C8',
  attendanceTint: '#E5ECFD',
  worship: '#0A6B52',
  worshipTint: '#DDF1E8',
  run: '#B53C0A',
  runTint: '#FDE9DD',
  tools: '#6842C2',
  toolsTint: '#EEE8FB',
  success: '#176C37',
  successTint: '#DFF3E4',
  warning: '#825300',
  warningTint: '#FCEFCF',
  danger: '#B4213A',
  dangerTint: '#FCE6E9',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  background: '#0E1211',
  surface: '#181D1B',
  surfaceMuted: '#242B28',
  text: '#F1F3F0',
  textSecondary: '#A7B1AB',
  controlBorder: '#76817B',
  divider: '#2D3531',
  onAccent: '#0E1211',
  scrim: '#000000B3',
  attendance: '#93B2FF',
  attendanceTint: '#1A2647',
  worship: '#5FD3AB',
  worshipTint: '#11332A',
  run: '#FF9562',
  runTint: '#3B2114',
  tools: '#BFA6FF',
  toolsTint: '#2A2145',
  success: '#74D693',
  successTint: '#15321F',
  warning: '#F2C15C',
  warningTint: '#372B10',
  danger: '#FF94A1',
  dangerTint: '#3F1A21',
};

/** The same in both themes. */
export const DEEP_COLORS = {
  attendance: '#16307A',
  worship: '#0A3D31',
  text: '#FFFFFF',
  textSecondary: '#CFDAE0',
  overlay: '#FFFFFF1F',
  danger: '#FFB8C1',
  gold: '#E9C46A',
  uncountedBead: '#569482',
};

export type Spacing = 0 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 48;
export const GUTTER: Spacing = 20;
export const RADII = { thumbnail: 8, input: 12, card: 16, sheet: 24, full: 999 };
export const TOUCH_TARGET = 48;
/** Keeps the focused field's error message visible above the keyboard and the footer. */
export const FOCUSED_FIELD_MARGIN = 48;
/** A header does not scroll, so at the largest text size it must still leave room for the content. */
export const HEADER_MAX_FONT_SCALE = 1.3;
export const DURATIONS_MS = { press: 120, transition: 240 };

export const TEXT_VARIANTS = {
  numberHero: { fontFamily: 'BarlowCondensed_600SemiBold', fontSize: 96, lineHeight: 104 },
  numberLarge: { fontFamily: 'BarlowCondensed_600SemiBold', fontSize: 56, lineHeight: 68 },
  number: { fontFamily: 'BarlowCondensed_600SemiBold', fontSize: 40, lineHeight: 48 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 20, lineHeight: 26 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
};

export const ARABIC_FONT_FAMILY = 'ScheherazadeNew_400Regular';
