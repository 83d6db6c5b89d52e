import { getInitials } from '../avatarIdentity';

it.each([
  ['Priya Nair', 'PN'],
  ['  ana  maría ruiz ', 'AR'],
  ['Walter', 'W'],
  ['жанна иванова', 'ЖИ'],
  ['𠮷田', '𠮷'],
  ['e\u0301mile (Zola)', 'E\u0301Z'],
  ['Tom 🌻', 'T'],
  ['🌻', ''],
])('getInitials(%j) returns %j', (displayName, expected) => {
  expect(getInitials(displayName).join('')).toBe(expected);
});
