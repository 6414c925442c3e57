const BOTH_THEMES = {
  wholeFamily: '#81c784',
  /** Text and icons on a member's colour. */
  onMember: '#11181c',
  ringTop: '#f3e2a4',
  ringSide: '#c9a54c',
  ringBottom: '#9a7a2c',
  count: '#c62828',
  onCount: '#ffffff',
  /** Behind the camera and a page shown full screen. */
  darkroom: '#000000',
  onDarkroom: '#ffffff',
  clear: '#00000000',
};

const light = {
  ...BOTH_THEMES,
  desk: '#f5f4f0',
  page: '#ffffff',
  line: '#e9ecef',
  outline: '#8a9298',
  text: '#11181c',
  muted: '#5f676d',
  accent: '#0a7ea4',
  onAccent: '#ffffff',
  accentWash: '#e1eff4',
  todayWash: '#f1f7fa',
  note: '#fff8d9',
  noteBand: '#ffe66d',
  highlighter: '#ffe66d',
  good: '#1f6b34',
  goodWash: '#e0f2e3',
  warning: '#8a5300',
  warningWash: '#ffeccc',
  danger: '#b3261e',
  dangerWash: '#fde3e1',
  shadow: '#0000001f',
  scrim: '#11181c66',
};

export type Colours = typeof light;

const dark: Colours = {
  ...BOTH_THEMES,
  desk: '#1a1a1a',
  page: '#2c2c2c',
  line: '#404040',
  outline: '#7d8489',
  text: '#ecedee',
  muted: '#a9afb4',
  accent: '#4db8d9',
  onAccent: '#04202a',
  accentWash: '#304147',
  todayWash: '#2e373a',
  note: '#38331f',
  noteBand: '#8a7520',
  highlighter: '#6b5b14',
  good: '#9ddba9',
  goodWash: '#1e3a25',
  warning: '#ffc773',
  warningWash: '#45330f',
  danger: '#ffb4ab',
  dangerWash: '#4d211d',
  shadow: '#00000066',
  scrim: '#000000a6',
};

export const COLOURS = { light, dark };
export type Scheme = keyof typeof COLOURS;

/** The colours that text and icons may take. */
export type Tone =
  | 'text'
  | 'muted'
  | 'accent'
  | 'good'
  | 'warning'
  | 'danger'
  | 'page'
  | 'onAccent'
  | 'onMember'
  | 'onCount'
  | 'onDarkroom';

/** The tones that have a wash to stand on. */
export type WashTone = 'accent' | 'good' | 'warning' | 'danger';

export const TYPE = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 19, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  control: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 12, lineHeight: 16 },
  smallStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  capitals: { fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const;

export const RADIUS = { page: 8, button: 8, note: 4, chip: 16, sheet: 16 };
export const TOUCH_TARGET = 44;
export const ROW_HEIGHT = 60;
/** Text in bars and tabs stops growing here, so that all of their controls still fit. */
export const BAR_TEXT_SCALE = 1.3;
