export const getEventPostHref = (eventId: string): string => `/posts/new?event=${eventId}`;
