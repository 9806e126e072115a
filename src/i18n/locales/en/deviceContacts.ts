export const deviceContacts = {} as const;
