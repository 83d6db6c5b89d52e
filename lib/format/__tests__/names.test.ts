import { getFirstName } from '../names';

it.each([
  ['Priya Nair', 'Priya'],
  ['陈美玲', '陈美玲'],
  ['Former member', 'Former member'],
])('shortens %s to %s', (displayName, expectedName) => {
  expect(getFirstName(displayName)).toBe(expectedName);
});
