export interface RegisteredField {
  name: string | undefined;
  /** Focuses the field's input, or scrolls to the field if it has no text input. */
  focus: () => void;
}

/** Tracks the fields that are on screen, in registration order. */
export const createFieldRegistry = () => {
  const fields = new Map<string, RegisteredField>();

  return {
    registerField: (id: string, field: RegisteredField) => {
      fields.set(id, field);
      return () => void fields.delete(id);
    },
    getFields: (): RegisteredField[] => [...fields.values()],
    getNextField: (id: string): RegisteredField | undefined =>
      [...fields.values()][[...fields.keys()].indexOf(id) + 1],
  };
};

export type FieldRegistry = ReturnType<typeof createFieldRegistry>;
