import { combineTextScales, scaleFontMetrics } from '../textScale';

describe('combineTextScales', () => {
  it.each([
    [1, 'largest', 2],
    [1.2, 'large', 1.5],
    [1.5, 'largest', 2],
    [3, 'large', 3],
  ] as const)('combines system scale %d and text size %s to %d', (systemScale, size, expected) => {
    expect(combineTextScales(systemScale, size)).toBe(expected);
  });
});

describe('scaleFontMetrics', () => {
  const style = { fontSize: 10, lineHeight: 20 };

  it('applies only the part of textScale that React Native does not', () => {
    const metrics = scaleFontMetrics(style, { textScale: 2, nativeScale: 1.25, maxScale: 3 });
    expect(metrics).toEqual({ fontSize: 16, lineHeight: 32 });
  });

  it('stops at maxScale', () => {
    const metrics = scaleFontMetrics(style, { textScale: 2, nativeScale: 1, maxScale: 1.5 });
    expect(metrics).toEqual({ fontSize: 15, lineHeight: 30 });
  });
});
