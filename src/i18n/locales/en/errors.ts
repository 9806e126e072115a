export const errors = {
  unexpected: 'Something went wrong. Try again.',
  saveFailed: 'Your change was not saved. Check the free storage on this device and try again.',
  loadFailed: 'This could not be shown',
  loadFailedMessage: 'Your data is safe. Try again.',
  noAppForLink: 'No app on this device can open that.',
  codes: {
    network_error: 'The server cannot be reached. Check your connection.',
    timeout: 'The server took too long to answer. Try again.',
    invalid_response: 'The server cannot be reached. This network may need you to sign in first.',
    rate_limited: 'Too many attempts. Wait a moment and try again.',
    service_unavailable: 'The server is unavailable. Try again in a few minutes.',
  },
} as const;
