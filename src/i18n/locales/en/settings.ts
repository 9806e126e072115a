export const settings = {
  sections: { display: 'Display', data: 'Your data' },
  language: { title: 'Language', device: 'Same as device' },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  units: { title: 'Distances', km: 'Kilometers', mi: 'Miles' },
  deleted: {
    title: 'Recently deleted',
    subtitle: 'Kept for 30 days, then erased',
    contact: 'With all deals and activities',
    route: 'Route',
    remainingDays: { one: '%{count} day left', other: '%{count} days left' },
    restore: 'Restore',
    restored: 'Restored',
    emptyTitle: 'Nothing to restore',
    emptyMessage: 'Contacts, deals, activities and routes that you delete wait here for 30 days.',
  },
  about: {
    title: 'About and privacy',
    version: 'Version %{version}',
    dataFlowsTitle: 'What leaves this device',
    addresses: {
      title: 'Addresses',
      description:
        'Sent to your Pinroute server to place pins, without names. It does not keep them.',
    },
    routes: {
      title: 'Route stops',
      description:
        'Coordinates and times, including your position if a route starts there, are sent to plan the route. They are not kept.',
    },
    sync: {
      title: 'Shared workspaces',
      description:
        'After you sign in, your account and its shared workspaces are stored on the server. An offline-only workspace stays here until you upload it.',
    },
    map: {
      title: 'Map images',
      description: 'Google Maps loads the area that you look at. It receives none of your records.',
    },
    nothingElse: {
      title: 'Nothing else',
      description:
        'Pinroute has no analytics, crash reports or ads. The assistant and file import run on this device.',
    },
    credits: 'Credits',
    openStreetMap: {
      title: '© OpenStreetMap contributors',
      description:
        'Address search and routes use OpenStreetMap data under the Open Database License.',
    },
  },
} as const;
