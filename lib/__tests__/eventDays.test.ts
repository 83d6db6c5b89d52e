import { filterEventsByDay } from '../eventDays';

const DAYS = ['2027-03-12', '2027-03-13', '2027-03-14', '2027-03-15'];

const listEventDays = (localStart, localEnd) => {
  const event = {
    starts_at: new Date(localStart).toISOString(),
    ends_at: new Date(localEnd).toISOString(),
  };
  return DAYS.filter((day) => filterEventsByDay([event], day).length > 0);
};

it('puts an overnight event on both days', () => {
  const days = listEventDays('2027-03-13T22:00', '2027-03-14T01:00');
  expect(days).toEqual(['2027-03-13', '2027-03-14']);
});

it('puts an event that ends at midnight on one day', () => {
  expect(listEventDays('2027-03-13T20:00', '2027-03-14T00:00')).toEqual(['2027-03-13']);
});
