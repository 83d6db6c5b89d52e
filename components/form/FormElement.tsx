import type { ReactNode } from 'react';

export interface FormElementProps {
  onSubmit: () => void;
  children: ReactNode;
}

/** Phones have no form element: each input handles its own return key. */
export const FormElement = ({ children }: FormElementProps) => children;
