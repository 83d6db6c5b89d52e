export type ColorScheme = 'light' | 'dark';

const lightColors = {
  canvas: '#FBFAF6',
  card: '#FFFFFF',
  well: '#F1EEE5',
  /** A surface placed on `well`, such as the selected segment. */
  raised: '#FFFFFF',
  line: '#E0DACB',
  /** Input borders; reaches 3:1 against every surface. */
  edge: '#8A8778',
  text: '#14171F',
  muted: '#5A5F6E',
  brand: '#14305A',
  onBrand: '#FFFFFF',
  brandSoft: '#E8EFF9',
  /** For shapes and icons only; text uses `accentText`. */
  accent: '#B8861F',
  accentText: '#7A5C10',
  accentSoft: '#FAF0D6',
  gold: '#E9C56A',
  onGold: '#0B1428',
  onAvatar: '#FFFFFF',
  success: '#25694B',
  successSoft: '#E4F2EA',
  danger: '#B3261E',
  dangerSoft: '#FCEAE7',
  activeTab: '#14305A',
  /** Translucent tint over a blur; opaque enough for text where blur is unavailable. */
  frost: 'rgba(251, 250, 246, 0.96)',
  hover: 'rgba(110, 135, 180, 0.09)',
  scrim: 'rgba(11, 20, 40, 0.48)',
  shadow: 'rgba(20, 23, 31, 0.22)',
  shadowSoft: 'rgba(70, 56, 20, 0.06)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  canvas: '#0B1428',
  card: '#15233F',
  well: '#1C2D4F',
  raised: '#0B1428',
  line: '#283C61',
  edge: '#7385A8',
  text: '#F4F5F8',
  muted: '#A9B3C7',
  brand: '#8DBDF0',
  onBrand: '#0B1428',
  brandSoft: '#1D365E',
  accent: '#E9C56A',
  accentText: '#E9C56A',
  accentSoft: '#33322F',
  gold: '#E9C56A',
  onGold: '#0B1428',
  onAvatar: '#FFFFFF',
  success: '#74D0A2',
  successSoft: '#173A3A',
  danger: '#FF9289',
  dangerSoft: '#3F2535',
  activeTab: '#E9C56A',
  frost: 'rgba(11, 20, 40, 0.96)',
  hover: 'rgba(170, 200, 255, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  shadowSoft: 'rgba(0, 0, 0, 0.16)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Background and foreground pairs for tags, callouts and icon boxes. */
export const tones = {
  neutral: { background: 'well', foreground: 'muted' },
  brand: { background: 'brandSoft', foreground: 'brand' },
  accent: { background: 'accentSoft', foreground: 'accentText' },
  success: { background: 'successSoft', foreground: 'success' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;
export type Tone = keyof typeof tones;

/** Brand colours that are the same in both schemes. */
export const inkColors = {
  navy: '#14305A',
  midnight: '#0B1428',
  gold: '#E9C56A',
  paper: '#FFFFFF',
} as const;

/** Each reaches 4.5:1 against white initials. */
export const avatarColors = [
  '#7A4B35',
  '#32745C',
  '#7A354B',
  '#63357A',
  '#35587A',
  '#2B6B75',
  '#6B5E23',
  '#474A8F',
  '#8A3D73',
  '#55606E',
  '#A04A1C',
  '#476B2A',
  '#1F63A0',
  '#9A3B34',
] as const;

export type SkyPhase = 'dawn' | 'day' | 'dusk' | 'night';

/** Top and middle stops of the sky gradient; the bottom stop is `canvas`. */
export const skyColors: Record<ColorScheme, Record<SkyPhase, readonly [string, string]>> = {
  light: {
    dawn: ['#FBDDCB', '#FCEFDC'],
    day: ['#CFE5FA', '#E8F1F8'],
    dusk: ['#F1DAEA', '#FBE9DA'],
    night: ['#DADFF7', '#EBEDF8'],
  },
  dark: {
    dawn: ['#4D2F45', '#242548'],
    day: ['#173E6E', '#132A50'],
    dusk: ['#3F2B56', '#1C2248'],
    night: ['#1B2153', '#111A3B'],
  },
};
