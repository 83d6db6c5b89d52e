import { typography } from '@/constants/theme';

const MEAN_CHARACTER_WIDTH_EM = 0.58;
/** The capitals of a currency code, as in `1240,00 GBP`, are wider than the mean. */
const CAPITAL_EXTRA_WIDTH_EM = 0.25;

/** The width that keeps `value` on one line in the `number` text variant, at a font scale of 1. */
export const estimateFigureWidth = (value: string): number => {
  const capitalCount = value.match(/[A-Z]/g)?.length ?? 0;
  const widthEm = value.length * MEAN_CHARACTER_WIDTH_EM + capitalCount * CAPITAL_EXTRA_WIDTH_EM;
  return widthEm * typography.number.fontSize;
};
