import { expect, test } from 'vitest';
import { getNextSkillLevel, getSkillLevel } from '../skills';

test.each([
  [0, 'beginner'],
  [299, 'beginner'],
  [300, 'practised'],
  [1199, 'practised'],
  [1200, 'skilled'],
  [2999, 'skilled'],
  [3000, 'mentor'],
])('%i clock minutes is the level %s', (minutes, expectedLevel) => {
  expect(getSkillLevel(minutes)).toBe(expectedLevel);
});

test('at a threshold, the next level is the following one', () => {
  expect(getNextSkillLevel(300)).toEqual({
    level: 'skilled',
    remainingMinutes: 900,
    progress: 0.25,
  });
});

test('a mentor has no next level', () => {
  expect(getNextSkillLevel(3000)).toBeNull();
});
