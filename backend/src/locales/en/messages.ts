export const messages = {
  errors: { message_no_recipient: 'There is nobody to write to here yet.' },
} as const;
