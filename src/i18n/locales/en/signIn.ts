export const signIn = {
  headline: 'Your territory on one map',
  tagline: 'Contacts, deals and routes for field sales, with or without signal.',
  title: 'Welcome',
  useOfflineOnly: 'Use offline only',
  offlineExplanation:
    'No account needed. Your records stay on this device; only addresses and stops are sent, to place pins and plan routes.',
  soloWorkspaceName: 'My workspace',
} as const;
