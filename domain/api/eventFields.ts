import * as v from 'valibot';
import {
  createTextSchema,
  DescriptionSchema,
  IdSchema,
  InstantSchema,
  PlaceSchema,
  TitleSchema,
} from '../fields';
import { isValidAmount, normalizeAmount } from '../money';
import { messageKey } from '../validation';

const AMOUNT_MAX_LENGTH = 40;
const URL_MAX_LENGTH = 2000;
const URL_SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
/** Requires a dotted host and excludes user information, which can disguise the host. */
const WEB_URL_PATTERN = /^https?:\/\/[^\s/\\?#@.]+(\.[^\s/\\?#@.]+)+([/?#]\S*)?$/i;

export const EVENT_TYPES = ['event', 'fundraiser', 'meeting'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const AmountSchema = v.pipe(
  v.union([v.number(), v.string()], messageKey('money')),
  v.description('A positive amount, as a number or as a decimal string such as "1250.50".'),
  v.transform((amount) => String(amount).trim()),
  v.maxLength(AMOUNT_MAX_LENGTH, messageKey('money')),
  v.transform(normalizeAmount),
  v.check(isValidAmount, messageKey('money')),
  v.toNumber(),
);

/** An address typed without a scheme gets `https://`. Android requires a lower-case scheme. */
const normalizeUrl = (text: string): string | null => {
  if (text === '') return null;
  if (!URL_SCHEME_PATTERN.test(text)) return `https://${text}`;
  return text.replace(URL_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
};

const WebUrlSchema = v.pipe(
  createTextSchema(URL_MAX_LENGTH),
  v.transform(normalizeUrl),
  v.check((url) => url === null || WEB_URL_PATTERN.test(url), messageKey('url')),
);

const EventFieldsSchema = v.object({
  title: TitleSchema,
  type: v.picklist(EVENT_TYPES),
  description: v.optional(DescriptionSchema),
  starts_at: InstantSchema,
  ends_at: InstantSchema,
  location: PlaceSchema,
  goal_amount: v.nullish(AmountSchema),
  donation_url: v.nullish(WebUrlSchema),
  committee_id: v.nullish(IdSchema),
});

export const NewEventSchema = v.pipe(
  EventFieldsSchema,
  v.forward(
    v.partialCheck(
      [['starts_at'], ['ends_at']],
      (event) => event.ends_at > event.starts_at,
      messageKey('end_before_start'),
    ),
    ['ends_at'],
  ),
);
export type NewEvent = v.InferOutput<typeof NewEventSchema>;

export const EventChangesSchema = v.partial(EventFieldsSchema);
export type EventChanges = v.InferOutput<typeof EventChangesSchema>;
