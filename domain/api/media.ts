import * as v from 'valibot';
import { createOptionalTextSchema, IdSchema } from '../fields';
import { ATTACHMENT_LIMITS, FileDetailsSchema, IMAGE_DESCRIPTION_MAX_LENGTH } from '../media';
import { messageKey } from '../validation';
import { UserSchema } from './auth';
import { CommunitySchema } from './communities';
import { defineRoute } from './route';

const UploadSchema = v.object({ storage_key: v.string(), ...FileDetailsSchema.entries });
export type Upload = v.InferOutput<typeof UploadSchema>;

/** `feed_url`, `width`, `height` and `placeholder` are null for a document. */
export const AttachmentSchema = v.object({
  id: v.string(),
  post_id: v.string(),
  ...UploadSchema.entries,
  url: v.pipe(v.string(), v.description('A signed link that lapses within a day.')),
  feed_url: v.nullable(v.pipe(v.string(), v.description('The link to the feed-size copy.'))),
  width: v.nullable(v.number()),
  height: v.nullable(v.number()),
  placeholder: v.nullable(v.pipe(v.string(), v.description('A tiny blurred copy as a data URL.'))),
  description: v.nullable(v.string()),
});
export type Attachment = v.InferOutput<typeof AttachmentSchema>;

/** The `attachments` field of a request that creates or edits a post, in display order. */
export const AttachmentInputsSchema = v.pipe(
  v.array(
    v.object({
      storage_key: IdSchema,
      description: createOptionalTextSchema(IMAGE_DESCRIPTION_MAX_LENGTH),
    }),
  ),
  v.maxLength(ATTACHMENT_LIMITS.image + ATTACHMENT_LIMITS.document, messageKey('too_many')),
  v.check(
    (inputs) => new Set(inputs.map((input) => input.storage_key)).size === inputs.length,
    messageKey('invalid'),
  ),
);
export type AttachmentInput = v.InferOutput<typeof AttachmentInputsSchema>[number];

export const FileVariantSchema = v.picklist(['full', 'feed', 'avatar']);
export type FileVariant = v.InferOutput<typeof FileVariantSchema>;

const PictureInputSchema = v.object({ storage_key: IdSchema });

const avatarRoute = {
  path: '/me/avatar',
  access: 'user',
  output: UserSchema,
  resource: 'user',
  topics: ['member', 'post', 'reply', 'request', 'offer', 'event'],
} as const;

const logoRoute = {
  path: '/communities/:id/logo',
  access: 'admin',
  output: CommunitySchema,
  resource: 'community',
  topics: ['community'],
} as const;

export const mediaRoutes = {
  uploadFile: defineRoute({
    method: 'POST',
    path: '/uploads',
    summary: 'Upload one image or document as `file`. A `file_name` field replaces its name',
    access: 'user',
    requestType: 'multipart/form-data',
    output: UploadSchema,
    status: 201,
  }),
  getFile: defineRoute({
    method: 'GET',
    path: '/files/:id',
    summary: 'Download a file through a signed link that another response gave',
    access: 'public',
    query: v.object({
      variant: v.optional(FileVariantSchema, 'full'),
      viewer: v.optional(IdSchema),
      expires: v.optional(v.string(), ''),
      signature: v.optional(v.string(), ''),
    }),
    responseType: 'application/octet-stream',
  }),
  setAvatar: defineRoute({
    method: 'POST',
    summary: "Use an uploaded image as the caller's picture",
    body: PictureInputSchema,
    ...avatarRoute,
  }),
  removeAvatar: defineRoute({
    method: 'DELETE',
    summary: "Remove the caller's picture",
    ...avatarRoute,
  }),
  setLogo: defineRoute({
    method: 'POST',
    summary: "Use an uploaded image as the community's logo",
    body: PictureInputSchema,
    ...logoRoute,
  }),
  removeLogo: defineRoute({
    method: 'DELETE',
    summary: "Remove the community's logo",
    ...logoRoute,
  }),
};
