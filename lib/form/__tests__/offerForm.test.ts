import { createRepeatedOfferValues } from '../offerForm';

const offer = { starts_at: new Date(2027, 2, 25, 18, 30).toISOString(), place: null };

it.each([
  ['before the class', new Date(2027, 2, 1), new Date(2027, 3, 1, 18, 30)],
  ['on the day after it', new Date(2027, 2, 26), new Date(2027, 3, 1, 18, 30)],
  ['three weeks later', new Date(2027, 3, 16), new Date(2027, 3, 22, 18, 30)],
])('repeats on a future date with the same weekday and local time, %s', (_name, now, expected) => {
  expect(createRepeatedOfferValues(offer, now).starts_at).toBe(expected.toISOString());
});
