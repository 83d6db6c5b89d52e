import type { FormElementProps } from './FormElement';

export const FormElement = ({ onSubmit, children }: FormElementProps) => (
  <form
    noValidate
    style={{ display: 'contents' }}
    onSubmit={(event) => {
      event.preventDefault();
      // React events bubble through portals, from a sheet's form to the screen's form.
      event.stopPropagation();
      onSubmit();
    }}
  >
    {children}
    {/* Browsers submit on Enter only if the form has a submit button. */}
    <button type="submit" hidden />
  </form>
);
