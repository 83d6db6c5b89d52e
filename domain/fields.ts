import * as v from 'valibot';
import { normalizeCode, SIGN_IN_CODE_LENGTH } from './codes';
import { isCalendarDate, isTimeZone } from './dates';
import * as limits from './limits';
import { SKILLS } from './skills';
import { countCharacters } from './text';
import { messageKey, type ValidationKey } from './validation';

const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

const createLengthCheck = (maxLength: number) =>
  v.rawCheck<string>(({ dataset, addIssue }) => {
    if (dataset.typed && countCharacters(dataset.value) > maxLength) {
      addIssue({ message: messageKey('too_long'), expected: String(maxLength) });
    }
  });

/** Trimmed text that may be empty. `maxLength` counts visible characters. */
export const createTextSchema = (maxLength: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    createLengthCheck(maxLength),
    v.metadata({ maxLength }),
    // PostgreSQL's text type cannot store U+0000.
    v.excludes('\0', messageKey('unsupported_character')),
  );

export const createRequiredTextSchema = (maxLength: number) =>
  v.pipe(createTextSchema(maxLength), v.nonEmpty(messageKey('required')));

/** Text that may be omitted (undefined) or cleared (null or empty, both parsed as null). */
export const createOptionalTextSchema = (maxLength: number) =>
  v.nullish(
    v.pipe(
      createTextSchema(maxLength),
      v.transform((text) => (text === '' ? null : text)),
    ),
  );

export const createIntegerSchema = (minValue: number, maxValue: number) =>
  v.pipe(
    v.number(messageKey('integer')),
    v.integer(messageKey('integer')),
    v.minValue(minValue, messageKey('too_small')),
    v.maxValue(maxValue, messageKey('too_large')),
  );

const createDurationSchema = (minMinutes: number, rangeKey: ValidationKey) =>
  v.pipe(
    v.number(messageKey('hours_format')),
    v.minValue(minMinutes, messageKey(rangeKey)),
    v.maxValue(limits.DURATION_MAX_MINUTES, messageKey(rangeKey)),
    v.multipleOf(limits.DURATION_STEP_MINUTES, messageKey('hours_step')),
  );

export const IdSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const NameSchema = createRequiredTextSchema(limits.NAME_MAX_LENGTH);
export const TitleSchema = createRequiredTextSchema(limits.TITLE_MAX_LENGTH);
export const DescriptionSchema = createTextSchema(limits.DESCRIPTION_MAX_LENGTH);
export const PlaceSchema = createOptionalTextSchema(limits.PLACE_MAX_LENGTH);
export const CommentSchema = createOptionalTextSchema(limits.COMMENT_MAX_LENGTH);
export const SearchSchema = v.optional(createTextSchema(limits.SEARCH_MAX_LENGTH), '');
export const SkillSchema = v.picklist(SKILLS, messageKey('choice'));

export const DurationSchema = createDurationSchema(limits.DURATION_MIN_MINUTES, 'hours_range');
export const ConfirmedDurationSchema = createDurationSchema(0, 'hours_range_from_zero');

export const StarsSchema = v.message(
  v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(5)),
  messageKey('stars'),
);

export const CalendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(messageKey('date')),
  v.check(isCalendarDate, messageKey('date')),
);

/** An ISO 8601 instant with an offset, normalized to UTC. The seconds may be omitted. */
export const InstantSchema = v.pipe(
  v.string(),
  v.metadata({ format: 'date-time' }),
  v.transform((text) => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')),
  v.isoTimestamp(messageKey('date_time')),
  v.check(
    (text) => isCalendarDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
    messageKey('date_time'),
  ),
  v.transform((text) => new Date(text).toISOString()),
);

export const EmailSchema = v.pipe(
  createRequiredTextSchema(limits.EMAIL_MAX_LENGTH),
  v.normalize('NFKC'),
  v.toLowerCase(),
  v.check((email) => EMAIL_PATTERN.test(email), messageKey('email')),
);

/** A password that is checked against a stored hash: it has no minimum length. */
export const ExistingPasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty(messageKey('required')),
  v.maxCodePoints(limits.PASSWORD_MAX_LENGTH, messageKey('too_long')),
);

export const NewPasswordSchema = v.pipe(
  ExistingPasswordSchema,
  v.minCodePoints(limits.PASSWORD_MIN_LENGTH, messageKey('too_short')),
);

export const TypedCodeSchema = v.pipe(
  createRequiredTextSchema(limits.NAME_MAX_LENGTH),
  v.transform(normalizeCode),
);

export const SignInCodeSchema = v.pipe(
  TypedCodeSchema,
  v.digits(messageKey('sign_in_code')),
  v.length(SIGN_IN_CODE_LENGTH, messageKey('sign_in_code')),
);

export const TimeZoneSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(isTimeZone, messageKey('time_zone')),
);

export const CurrencySchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.regex(/^[A-Z]{3}$/, messageKey('currency')),
);
