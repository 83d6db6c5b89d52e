export const messages = {
  title: 'Messages',
  label: 'Message',
  placeholder: 'Write a message',
  send: 'Send message',
  showEarlier: 'Show earlier messages',
  emptyTitle: 'No messages yet',
  ownByline: 'You · {{time}}',
  byline: '{{name}} · {{time}}',
} as const;
