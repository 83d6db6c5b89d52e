import { searchOptions } from '../searchOptions';

const OPTIONS = [
  { value: 'Europe/London', label: 'London (United Kingdom Time)' },
  { value: 'Europe/Paris', label: 'Paris (Central European Time)' },
  { value: 'America/Sao_Paulo', label: 'Sao Paulo (Brasilia Standard Time)' },
];

const searchValues = (searchText: string, selectedValue = '') =>
  searchOptions(OPTIONS, searchText, selectedValue).map((option) => option.value);

it('ignores case, accents, spacing and word order', () => {
  expect(searchValues('  PAULO  são ')).toEqual(['America/Sao_Paulo']);
});

it('lists the selected option before the other matches', () => {
  expect(searchValues('europe', 'Europe/Paris')).toEqual(['Europe/Paris', 'Europe/London']);
});
