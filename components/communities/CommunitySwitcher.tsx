export const CommunitySwitcher = (_props: { placement: 'header' | 'rail' }) => null;
