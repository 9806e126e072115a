export const map = {
  search: 'Search the map',
  cluster: { one: 'Group of %{count} pin', other: 'Group of %{count} pins' },
  selectedPin: 'Selected: %{name}',
  atThisPosition: { one: '%{count} contact here', other: '%{count} contacts here' },
  unplaced: {
    button: 'Unplaced · %{count}',
    title: 'Unplaced',
    subtitle: { one: '%{count} contact without a pin', other: '%{count} contacts without a pin' },
    empty: 'Every contact is on the map',
  },
  placement: {
    pin: 'New position',
    hint: 'Tap the map or drag the pin',
    keep: 'Keep position',
    saved: 'Pin saved',
  },
  location: {
    locateMe: 'Locate me',
    deniedTitle: 'Location access is off',
    deniedMessage: 'Allow it in Settings to see where you are and how far away your contacts are.',
    unavailable: 'Your location is unavailable. Check that location services are on.',
  },
} as const;
