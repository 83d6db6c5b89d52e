import { typography } from '@/constants/theme';

const MEAN_CHARACTER_WIDTH_EM = 0.58;

/** The width that keeps `value` on one line in the `number` text variant, at a font scale of 1. */
export const estimateFigureWidth = (value: string): number =>
  value.length * MEAN_CHARACTER_WIDTH_EM * typography.number.fontSize;
