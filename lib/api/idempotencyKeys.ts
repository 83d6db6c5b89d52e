import { buildRouteUrl, type Route, type UntypedRouteInput } from '@hourkin/domain/api/route';
import * as v from 'valibot';
import { createRandomId } from '@/lib/randomId';
import { buildDraftKey, readDraft, removeDraft, writeDraft } from '@/lib/stores/drafts';

const UnconfirmedWriteSchema = v.object({ signature: v.string(), key: v.string() });
type UnconfirmedWrite = v.InferOutput<typeof UnconfirmedWriteSchema>;

interface KeyReservation {
  key: string;
  /** Call it once the outcome is known. Until then, an identical write reuses the key. */
  release: () => void;
}

const reuseOrCreate = (previous: UnconfirmedWrite | undefined, signature: string) =>
  previous?.signature === signature ? previous : { signature, key: createRandomId() };

let lastUpdate: UnconfirmedWrite | undefined;

/** Only the latest update is remembered: in accept, withdraw, accept, the last is not a retry. */
const reserveUpdateKey = (signature: string): KeyReservation => {
  const update = reuseOrCreate(lastUpdate, signature);
  lastUpdate = update;
  return {
    key: update.key,
    release: () => {
      if (lastUpdate === update) lastUpdate = undefined;
    },
  };
};

/** A creation's key is stored, because its draft can be sent again after a restart. */
const reserveCreationKey = (draftKey: string, signature: string): KeyReservation => {
  const creation = reuseOrCreate(readDraft(draftKey, UnconfirmedWriteSchema), signature);
  void writeDraft(draftKey, creation);
  return { key: creation.key, release: () => void removeDraft(draftKey) };
};

export const reserveIdempotencyKey = (
  userId: string,
  route: Route,
  input: UntypedRouteInput,
): KeyReservation => {
  const url = buildRouteUrl(route, input);
  const signature = JSON.stringify([route.method, url, input.body]);
  return route.status === 201
    ? reserveCreationKey(buildDraftKey(userId, 'idempotency', url), signature)
    : reserveUpdateKey(signature);
};
