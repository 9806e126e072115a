export const fileImport = {
  title: 'Import and export',
  privacyNote: 'Files are read on this device and are never uploaded.',
} as const;
