import type { ReactNode } from 'react';

export interface ScreenVisibilityProps {
  /** Defaults to whether the screen is focused. */
  isVisible?: boolean;
  children: ReactNode;
}

/** On phones, the navigators detach an unfocused screen themselves. */
export const ScreenVisibility = ({ children }: ScreenVisibilityProps) => children;
