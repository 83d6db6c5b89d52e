import { FileDetailsSchema } from '@hourkin/domain/media';
import * as v from 'valibot';

/** Refers to a validated file that is stored on the device. It stays valid across restarts. */
export const LocalFileSchema = v.object({
  id: v.string(),
  user_id: v.string(),
  ...FileDetailsSchema.entries,
});
export type LocalFile = v.InferOutput<typeof LocalFileSchema>;
