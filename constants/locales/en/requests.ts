export const requests = { askForHelp: 'Ask for help' } as const;
