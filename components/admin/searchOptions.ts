import type { SelectOption } from '@/components/form/SelectInput';

const foldText = (text: string): string =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** The options whose label or value contains every word of `searchText`, the selected one first. */
export const searchOptions = (
  options: readonly SelectOption<string>[],
  searchText: string,
  selectedValue: string,
): SelectOption<string>[] => {
  const words = foldText(searchText).split(/\s+/);
  const matches = options.filter(({ label, value }) => {
    const optionText = foldText(`${label} ${value}`);
    return words.every((word) => optionText.includes(word));
  });
  return [
    ...matches.filter(({ value }) => value === selectedValue),
    ...matches.filter(({ value }) => value !== selectedValue),
  ];
};
