import fc from 'fast-check';
import * as v from 'valibot';
import { EDGE_CURSORS, EDGE_VALUES } from './edgeValues';

/** The collections whose ids suit a field. An id field that is not listed takes any id. */
const COLLECTIONS_BY_FIELD = {
  addressee_id: 'members',
  attendee_ids: 'members',
  chair_id: 'members',
  committee_id: 'committees',
  event_id: 'events',
  member_id: 'members',
  message_id: 'messages',
  receiver_id: 'members',
  request_id: 'requests',
  reviewer_id: 'members',
  storage_key: 'files',
  user_id: 'members',
};
const ID_FIELD_PATTERN = /_(id|ids|key)$/;

/** The values at each numeric limit and each length limit of `schema`. */
const listBoundaryValues = (schema): unknown[] =>
  (schema.pipe ?? []).flatMap((item) => {
    if (typeof item.requirement !== 'number') return listBoundaryValues(item);
    if (item.type.endsWith('_value')) return [item.requirement];
    return ['W', '😀', 'ﷺ'].map((character) => character.repeat(item.requirement));
  });

/** Generates input in which each field satisfies its own schema. */
export const buildValidInput = (schema, buildId, fieldName = ''): fc.Arbitrary<unknown> => {
  if (!schema) return fc.constant(undefined);
  const buildChild = (child, name = fieldName) => buildValidInput(child, buildId, name);

  if (schema.entries) {
    const fields = Object.entries(schema.entries);
    return fc.record(
      Object.fromEntries(fields.map(([name, child]) => [name, buildChild(child, name)])),
    );
  }
  if (schema.wrapped) {
    const absentValues = [undefined, null].filter((value) => v.is(schema, value));
    return fc.oneof(fc.constantFrom(...absentValues), buildChild(schema.wrapped));
  }
  if (schema.item) return fc.array(buildChild(schema.item), { maxLength: 2 });
  if (schema.type === 'picklist') return fc.constantFrom(...schema.options);
  if (schema.type === 'literal') return fc.constant(schema.literal);
  if (fieldName === 'cursor') return fc.constantFrom(...EDGE_CURSORS);
  if (ID_FIELD_PATTERN.test(fieldName)) return buildId(COLLECTIONS_BY_FIELD[fieldName]);

  const candidates = [...EDGE_VALUES, ...listBoundaryValues(schema)];
  const validValues = candidates.filter((value) => v.is(schema, value));
  if (validValues.length === 0) throw new Error(`EDGE_VALUES has no valid value for ${fieldName}`);
  return fc.constantFrom(...validValues);
};

/** Generates valid input, and in a quarter of the runs replaces one field with any edge value. */
export const buildFuzzedInput = (schema, buildId): fc.Arbitrary<unknown> => {
  const validInput = buildValidInput(schema, buildId);
  if (!schema) return validInput;

  const fieldName = fc.constantFrom(...Object.keys(schema.entries));
  const malformedInput = fc
    .tuple(validInput, fieldName, fc.constantFrom(...EDGE_VALUES))
    .map(([input, name, value]) => ({ ...input, [name]: value }));
  return fc.oneof({ arbitrary: validInput, weight: 3 }, malformedInput);
};
