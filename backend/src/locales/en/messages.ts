export const messages = {
  errors: { message_no_recipient: 'Nobody else is in this conversation.' },
} as const;
