export const media = {
  errors: {
    upload_malformed: 'The file did not arrive whole. Please try again.',
    upload_too_large: 'This file is too large. Files can be up to {{limit}} MB.',
    upload_wrong_type:
      'This kind of file cannot be added. Use a JPEG, PNG, WebP or GIF picture, a PDF or an office document.',
    upload_heic: 'This photo is in the HEIC format, which we cannot read. Save it as JPEG first.',
    upload_image_damaged: 'This picture could not be read. It may be damaged.',
    upload_image_dimensions: 'This picture has too many pixels. Please use a smaller copy.',
    upload_rate_limited: 'You have added a great many files. Please wait a while and try again.',
    upload_not_found: 'A file is no longer available. Please remove it and add it again.',
    upload_already_attached: 'A file is already in use. Please remove it and add it again.',
    upload_not_image: 'Please choose a picture, not a document.',
    upload_image_limit: 'A post can have up to {{limit}} photos.',
    upload_document_limit: 'A post can have up to {{limit}} documents.',
    media_unavailable: 'Files cannot be saved or opened just now. Please try again later.',
  },
} as const;
