import {
  getBy,
  revalidateLogic,
  useForm,
  useSelector,
  type DeepKeys,
  type DeepValue,
} from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useFormDraft } from '@/hooks/useFormDraft';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import { groupErrorsByField, validateInput, type FieldErrors } from '@/lib/form/fieldErrors';
import { createFieldRegistry, type FieldRegistry } from '@/lib/form/fieldRegistry';

/** A field whose default is `null` or `[]` takes its type from the schema's input. */
type FormValues<Defaults, Input> = {
  [Name in keyof Defaults]:
    | Defaults[Name]
    | (Defaults[Name] extends null | never[]
        ? Exclude<Input[Name & keyof Input], undefined>
        : never);
};

interface SchemaFormOptions<Schema extends v.GenericSchema, Defaults> {
  schema: Schema;
  /** An untouched form follows changes to these, so they must not differ on every render. */
  defaultValues: Defaults;
  /** Maps the values to the schema's input where the two differ in shape. */
  toInput?: (values: NoInfer<FormValues<Defaults, v.InferInput<Schema>>>) => unknown;
  /** A rejection is shown on the form. */
  onSubmit: (output: v.InferOutput<Schema>) => unknown;
  /** Stores the values under this name until a submission succeeds. Never set it for passwords. */
  draftName?: string;
  /** For forms that stay mounted after a submission, such as a reply box. */
  shouldResetOnSuccess?: boolean;
}

/** The part of a form that does not depend on the type of its values. */
export interface FormController {
  isSubmitting: boolean;
  /** An error that belongs to no field on screen. */
  formError: string | undefined;
  fieldRegistry: FieldRegistry;
  submit: () => void;
}

export interface SchemaForm<Values> extends FormController {
  values: Values;
  /** Returns the props that bind a field component to `name`. */
  getFieldProps: <Name extends DeepKeys<Values>>(
    name: Name,
  ) => {
    name: Name;
    value: DeepValue<Values, Name>;
    error: string | undefined;
    onChange: (value: DeepValue<Values, Name>) => void;
  };
  setValue: <Name extends DeepKeys<Values>>(name: Name, value: DeepValue<Values, Name>) => void;
  /** Shows the errors of one step of a stepwise form, and returns whether that step is valid. */
  validateFields: (names: DeepKeys<Values>[]) => boolean;
  /** Like `submit`, and resolves with whether the submission succeeded. */
  submitAsync: () => Promise<boolean>;
  /** True when the values came from a stored draft, until `reset` is called. */
  hasRestoredDraft: boolean;
  /** Restores `defaultValues` and deletes the draft. */
  reset: () => void;
}

/** Form state that is validated by a valibot schema. The caller re-renders on every change. */
export const useSchemaForm = <Schema extends v.GenericSchema, Defaults extends object>({
  schema,
  defaultValues,
  toInput,
  onSubmit,
  draftName,
  shouldResetOnSuccess = false,
}: SchemaFormOptions<Schema, Defaults>): SchemaForm<FormValues<Defaults, v.InferInput<Schema>>> => {
  type Values = FormValues<Defaults, v.InferInput<Schema>>;

  const { t } = useTranslation();
  const { initialValues, hasRestoredDraft, saveDraft, deleteDraft, discardDraft } =
    useFormDraft<Values>(draftName, defaultValues);
  const [fieldRegistry] = useState(createFieldRegistry);
  const [serverErrors, setServerErrors] = useState<FieldErrors>({});
  const [formError, setFormError] = useState<string>();
  const [validatedNames, setValidatedNames] = useState<string[]>([]);

  const getInput = (values: Values) => (toInput ? toInput(values) : values);
  const validateValues = (values: Values) => validateInput(schema, getInput(values));

  const revealErrors = (errors: FieldErrors, fallbackMessage: string) => {
    const invalidField = fieldRegistry.getFields().find(({ name }) => name && errors[name]);
    if (invalidField) invalidField.focus();
    else setFormError(Object.values(errors).find(Boolean) ?? fallbackMessage);
  };

  const form = useForm({
    defaultValues: initialValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic({ mode: 'change' }),
    validators: { onDynamic: ({ value }) => validateValues(value) },
    onSubmitInvalid: ({ value }) =>
      revealErrors(validateValues(value) ?? {}, t('validation.invalid')),
    onSubmit: ({ value }) => onSubmit(v.parse(schema, getInput(value))),
  });

  // Render reads state through selectors only: the React Compiler would memoize `form.state`.
  const values = useSelector(form.store, (state) => state.values);
  const schemaErrors = useSelector(form.store, (state) => state.errorMap.onDynamic);
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const hasSubmitted = useSelector(form.store, (state) => state.submissionAttempts > 0);

  const clearSubmitErrors = () => {
    setServerErrors({});
    setFormError(undefined);
  };

  const reset = () => {
    clearSubmitErrors();
    setValidatedNames([]);
    discardDraft();
    form.reset(defaultValues);
  };

  const handleSubmitError = (error: unknown) => {
    const errors = error instanceof ApiError ? groupErrorsByField(error.fields) : {};
    setServerErrors(errors);
    revealErrors(errors, getErrorMessage(error));
  };

  const submitAsync = async () => {
    if (form.state.isSubmitting) return false;
    clearSubmitErrors();
    await form.handleSubmit().catch(handleSubmitError);
    if (!form.state.isSubmitSuccessful) return false;
    if (shouldResetOnSuccess) reset();
    else deleteDraft();
    return true;
  };

  const setValue: SchemaForm<Values>['setValue'] = (name, value) => {
    form.setFieldValue(name, () => value);
    setServerErrors((errors) => ({ ...errors, [name]: undefined }));
    saveDraft(form.state.values);
  };

  const getFieldProps: SchemaForm<Values>['getFieldProps'] = (name) => {
    const isValidated = hasSubmitted || validatedNames.includes(name);
    return {
      name,
      value: getBy(values, name) as DeepValue<Values, typeof name>,
      error: serverErrors[name] ?? (isValidated ? schemaErrors?.[name] : undefined),
      onChange: (value) => setValue(name, value),
    };
  };

  const validateFields = (names: string[]) => {
    void form.validate('change');
    const errors = validateValues(form.state.values) ?? {};
    const invalidEntries = Object.entries(errors).filter(([name]) => names.includes(name));
    setValidatedNames(names);
    if (invalidEntries.length > 0)
      revealErrors(Object.fromEntries(invalidEntries), t('validation.invalid'));
    return invalidEntries.length === 0;
  };

  return {
    values,
    isSubmitting,
    formError,
    fieldRegistry,
    getFieldProps,
    setValue,
    validateFields,
    submit: () => void submitAsync(),
    submitAsync,
    hasRestoredDraft,
    reset,
  };
};
