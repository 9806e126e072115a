export const fileImport = {} as const;
