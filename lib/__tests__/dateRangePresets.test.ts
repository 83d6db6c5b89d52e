import { getPresetRange } from '../dateRangePresets';

it.each([
  ['lastTwelveMonths', '2027-04-01', '2028-03-31'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-31'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('on 2028-03-31, %s is %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2028-03-31')).toEqual({ from, to });
});
