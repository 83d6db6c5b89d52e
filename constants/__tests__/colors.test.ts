import { avatarColors, colorsByScheme, skyColors, tones } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

const getLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (colorPair) => {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const findLowContrastPairs = (foregrounds, backgrounds) =>
  foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((colorPair) => getContrast(colorPair) < MIN_TEXT_CONTRAST);

describe.each(Object.entries(colorsByScheme))('%s scheme', (scheme, colors) => {
  const textColors = [
    colors.text,
    colors.muted,
    colors.brand,
    colors.accentText,
    colors.success,
    colors.danger,
  ];

  it('keeps text readable on every surface', () => {
    expect(
      findLowContrastPairs(textColors, [colors.canvas, colors.card, colors.well, colors.raised]),
    ).toEqual([]);
  });

  it('keeps text readable on every tone', () => {
    const backgrounds = Object.values(tones).map((tone) => colors[tone.background]);
    expect(findLowContrastPairs(textColors, backgrounds)).toEqual([]);
  });

  it('keeps text readable on every sky', () => {
    expect(findLowContrastPairs(textColors, Object.values(skyColors[scheme]).flat())).toEqual([]);
  });

  it('keeps initials readable on every avatar colour', () => {
    expect(findLowContrastPairs([colors.onAvatar], avatarColors)).toEqual([]);
  });
});
