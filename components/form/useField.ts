import { useContext, useEffect, useId, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, TextInput, View, type TextInputProps } from 'react-native';
import { FormContext } from './Form';
import { ScrollToViewContext } from './FormScrollContent';

interface FieldDescription {
  label: string;
  name?: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** The label remains the field's accessible name. */
  isLabelHidden?: boolean;
}

/** Every field is controlled. Spreading `form.getFieldProps(name)` binds it to a form. */
export interface FieldProps<Value, ChangedValue = Value> extends FieldDescription {
  value: Value;
  onChange: (value: ChangedValue) => void;
}

/** Registers a field with the enclosing `Form` and builds its accessibility props. */
export const useField = (
  { label, name, hint, error, isOptional, isLabelHidden }: FieldDescription,
  inputRef?: RefObject<TextInput | null>,
) => {
  const { t } = useTranslation();
  const id = useId();
  const form = useContext(FormContext);
  const scrollToView = useContext(ScrollToViewContext);
  const frameRef = useRef<View>(null);

  // `form` changes with every value, so all fields register again, in tree order.
  useEffect(() => {
    const focus = () => {
      if (inputRef) return inputRef.current?.focus();
      Keyboard.dismiss();
      if (Platform.OS === 'web') frameRef.current?.focus();
      else if (frameRef.current) scrollToView?.(frameRef.current);
    };
    return form?.fieldRegistry.registerField(id, { name, focus });
  }, [form, id, name, inputRef, scrollToView]);

  const handleReturnKey = () => {
    const nextField = form?.fieldRegistry.getNextField(id);
    if (nextField) return nextField.focus();
    Keyboard.dismiss();
    form?.submit();
  };

  // react-native-web has no `submitBehavior`, and there the form element handles Enter.
  const returnKeyProps: TextInputProps =
    Platform.OS === 'web'
      ? { blurOnSubmit: false }
      : { submitBehavior: 'submit', onSubmitEditing: handleReturnKey };

  const hintId = `${id}-hint`;
  const errorId = `${id}-error`;
  const ariaProps = {
    'aria-label': isOptional ? t('form.optional_label', { label }) : label,
    'aria-invalid': Boolean(error),
    'aria-describedby': [error && errorId, hint && hintId].filter(Boolean).join(' ') || undefined,
  };

  return {
    id,
    label,
    hint,
    error,
    isOptional,
    isLabelHidden,
    hintId,
    errorId,
    frameRef,
    ariaProps,
    returnKeyProps,
  };
};

export type Field = ReturnType<typeof useField>;
