export const workspaces = {
  section: 'Workspace',
  title: 'Workspaces',
  switch: 'Switch workspace',
  summary: {
    solo: 'Only on this device',
    owner: { one: 'Owner · %{count} member', other: 'Owner · %{count} members' },
    member: { one: 'Member · team of %{count}', other: 'Member · team of %{count}' },
    unsent: { one: '%{count} unsent', other: '%{count} unsent' },
  },
  chooser: {
    title: 'Choose a workspace',
    firstTitle: 'Get started',
    explanation: 'A workspace holds the contacts, deals and routes that you and your team share.',
    yours: 'Your workspaces',
    add: 'Add a workspace',
    offline: 'You are offline. You can open the workspaces on this device, but not add one.',
  },
  fields: {
    name: 'Workspace name',
    currency: 'Default currency',
    currencyHint: 'For new deals',
    setByOwner: 'Set by the owner',
  },
  create: {
    action: 'Create a workspace',
    hint: 'Start empty and invite your team',
    submit: 'Create',
  },
  join: {
    action: 'Join a team',
    hint: 'Use the code from your invite e-mail',
    explanation: 'You will join as %{email}. The team will see your name and e-mail address.',
    code: 'Invite code',
    submit: 'Join',
    done: 'You joined %{workspace}',
  },
  upload: {
    action: 'Upload “%{workspace}”',
    hint: 'Sync it between devices and invite your team',
    title: 'Upload “%{workspace}”?',
    message:
      'Its contacts, deals, activities and routes will be stored on the server and belong to %{email}. From then on you need to be signed in to open it.',
    confirm: 'Upload',
  },
  settings: {
    title: 'Workspace settings',
    hint: 'Name and team',
    general: 'General',
    name: 'Name',
    rename: 'Rename workspace',
    saved: 'Workspace saved',
    team: 'Team',
    offline: 'You are offline. Changes to the workspace and its team need a connection.',
  },
  members: {
    title: 'Members',
    owner: 'Owner',
    actions: 'Actions for %{name}',
    remove: 'Remove from workspace',
    removeTitle: 'Remove %{name}?',
    removeWarning:
      'They lose access at once. The workspace is erased from their devices, with any changes that they have not sent.',
    reassignTo: 'Give their records to',
    removed: '%{name} was removed',
  },
  transfer: {
    action: 'Make owner',
    title: 'Make %{name} the owner?',
    message: 'You stay a member, but can no longer change the stages, the team or the settings.',
    done: '%{name} is now the owner',
  },
  invites: {
    title: 'Invites',
    add: 'Invite a teammate',
    explanation:
      'They get an e-mail with a link and a code that works once, for 7 days. Members can see and edit every record.',
    submit: 'Send invite',
    sent: 'Invite sent to %{email}',
    resend: 'Resend invite',
    revoke: 'Revoke invite',
    revoked: 'Invite to %{email} revoked',
    status: {
      open: 'Invited · valid until %{date}',
      expired: 'Expired · resend it',
      undelivered: 'Not delivered · check the address',
    },
  },
  leave: {
    action: 'Leave workspace',
    title: 'Leave “%{workspace}”?',
    message:
      'Your records go to the owner, and the workspace is erased from your devices. You need a new invite to come back.',
    unsentMessage: {
      one: '%{count} change has not been sent and will be lost. Your records go to the owner, and the workspace is erased from your devices.',
      other:
        '%{count} changes have not been sent and will be lost. Your records go to the owner, and the workspace is erased from your devices.',
    },
    confirm: 'Leave',
    done: 'You left %{workspace}',
  },
  deletion: {
    action: 'Delete workspace',
    warning:
      'All its contacts, deals, activities and routes will be deleted for every member. This cannot be undone.',
    soloWarning:
      'All its contacts, deals, activities and routes will be deleted. They exist only on this device, so this cannot be undone.',
    nameHint: 'Type “%{workspace}” to confirm.',
    done: '%{workspace} was deleted',
  },
} as const;
