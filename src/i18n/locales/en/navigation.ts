export const navigation = {
  Map: 'Map',
  Today: 'Today',
  Contacts: 'Contacts',
  Pipeline: 'Pipeline',
  Routes: 'Routes',
  Assistant: 'Assistant',
  Settings: 'Settings',
  more: 'More',
  inspector: 'Details',
} as const;
