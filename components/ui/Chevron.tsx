import { Icon } from './Icon';

/** Marks a row or a card that opens another screen. */
export const Chevron = () => <Icon name="chevron-forward" size={18} color="muted" />;
