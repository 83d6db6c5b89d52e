import { Sora_300Light } from '@expo-google-fonts/sora/300Light';
import { Sora_500Medium } from '@expo-google-fonts/sora/500Medium';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Platform, type TextStyle } from 'react-native';

export const fontAssets = { Sora_300Light, Sora_500Medium, Sora_600SemiBold };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { tag: 8, button: 14, card: 20, sheet: 28, pill: 999 } as const;

export const TEXT_SIZES = ['standard', 'large', 'larger', 'largest'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];
export const textSizeScales: Record<TextSize, number> = {
  standard: 1,
  large: 1.25,
  larger: 1.5,
  largest: 2,
};

/** Window widths. `narrow` is compared with the width divided by the text scale. */
export const breakpoints = { narrow: 290, tablet: 768, desktop: 1024 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  screenEdge: 20,
  header: 52,
  desktopHeader: 80,
  tabBar: 58,
  sideRail: 248,
  sideColumn: 324,
  contentColumn: 656,
  dialog: 480,
} as const;

export const motion = {
  useNativeDriver: Platform.OS !== 'web',
  spring: { damping: 24, stiffness: 260, mass: 0.9 },
} as const;

const createDisplayStyle = (
  fontFamily: keyof typeof fontAssets,
  fontSize: number,
  lineHeight: number,
) => ({ fontFamily, fontSize, lineHeight, letterSpacing: fontSize * -0.025 });

/** Text defaults to tabular figures, which leave gaps inside a title. */
const proportionalFigures: Pick<TextStyle, 'fontVariant'> = { fontVariant: ['proportional-nums'] };

export const typography = {
  hero: createDisplayStyle('Sora_300Light', 68, 80),
  heroSmall: createDisplayStyle('Sora_300Light', 46, 56),
  screenTitle: createDisplayStyle('Sora_500Medium', 34, 42),
  detailTitle: { ...createDisplayStyle('Sora_500Medium', 27, 33), ...proportionalFigures },
  sheetTitle: { ...createDisplayStyle('Sora_600SemiBold', 22, 28), ...proportionalFigures },
  number: createDisplayStyle('Sora_600SemiBold', 23, 30),
  numberSmall: createDisplayStyle('Sora_600SemiBold', 16, 22),
  headline: { ...createDisplayStyle('Sora_600SemiBold', 19, 25), ...proportionalFigures },
  body: { fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  secondary: { fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
