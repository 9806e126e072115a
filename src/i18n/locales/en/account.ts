export const account = {
  title: 'Account',
  signedOut: {
    title: 'Sign in or create an account',
    subtitle: 'Share with a team and sync between devices',
  },
  offline: 'You are offline. This needs a connection.',
  changesOffline: 'You are offline. Changes to your account need a connection.',
  editName: 'Change name',
  nameHint: 'Your team sees it on your records and activities.',
  nameSaved: 'Name saved',
  password: {
    action: 'Change password',
    explanation: 'Your other devices will be asked to sign in again.',
    changed: 'Password changed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your shared workspaces are hidden on this device until you sign in again.',
    unsentTitle: 'Sign out with unsent changes?',
    unsentMessage: {
      one: '%{count} change has not reached your team yet. It stays on this device and is sent only after you sign in here again.',
      other:
        '%{count} changes have not reached your team yet. They stay on this device and are sent only after you sign in here again.',
    },
  },
  deletion: {
    action: 'Delete account',
    warning:
      'Your account, and every workspace in which you are the only member, will be deleted for good.',
    explanation:
      'In other workspaces your records go to the owner. A workspace that is only on this device stays.',
    done: 'Account deleted',
  },
} as const;
