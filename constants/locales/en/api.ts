export const api = {
  offline: "You're offline",
  unexpected: 'Something went wrong on our side. Please try again.',
} as const;
