export const backup = {
  createTitle: 'Back up this workspace',
  createSubtitle: 'Save everything in one file',
  createFailed: 'The backup was not saved. Check the free storage on this device and try again.',
  restoreTitle: 'Restore a backup',
  restoreSubtitle: 'Opens as a new workspace and overwrites nothing',
  restoredName: '%{name} (restored)',
  restored: 'Backup restored',
  errors: {
    not_a_backup: 'This file is not a Pinroute backup.',
    newer_version: 'This backup was made by a newer version of Pinroute. Update the app first.',
    damaged: 'This backup is incomplete or damaged. Nothing was restored.',
    unexpected: 'Nothing was restored. Check the free storage on this device and try again.',
  },
} as const;
