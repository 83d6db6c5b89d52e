export const InboxButton = () => null;
