export const routes = {
  addToRoute: 'Add to route',
  plan: 'Plan route',
  deleted: 'Route deleted',
  stopCount: { one: '%{count} stop', other: '%{count} stops' },
  tile: { add: 'Route', added: 'In route' },
  draft: {
    title: { one: 'Route draft · %{count} stop', other: 'Route draft · %{count} stops' },
    discard: 'Discard route draft',
    discarded: 'Route draft discarded',
  },
  addition: {
    added: {
      named: '%{name} added to the route',
      counted: {
        one: '%{count} stop added to the route',
        other: '%{count} stops added to the route',
      },
    },
    duplicate: {
      named: '%{name} is already in the route',
      counted: {
        one: '%{count} contact is already in the route',
        other: '%{count} contacts are already in the route',
      },
    },
    noPosition: {
      named: '%{name} needs a position on the map to be a stop.',
      counted: {
        one: '%{count} contact needs a position on the map to be a stop.',
        other: '%{count} contacts need a position on the map to be stops.',
      },
    },
    partial: { one: '%{count} stop added. %{reason}', other: '%{count} stops added. %{reason}' },
    limit: 'A route can have up to %{max} stops.',
    nothingToAdd: 'There are no visits to plan a route for.',
  },
  optimization: {
    optimize: 'Optimize order',
    optimizeRemaining: 'Optimize from here',
    savesTimeAndDistance: 'New order saves %{duration} and %{distance}',
    savesTime: 'New order saves %{duration}',
    fitsAppointments: 'New order fits your appointments better',
    reordered: 'Stops reordered',
    unchanged: 'This is already the best order',
    offline: 'Route unavailable offline. Connect to optimize the order.',
  },
  driving: {
    start: 'Start route',
    started: 'Route started',
    startTodayTitle: 'Drive this route today?',
    startTodayMessage: 'It is planned for %{date}. Starting it moves it to today.',
    checkIn: 'Check in',
    skip: 'Skip this stop',
    skipped: '%{name} skipped',
    finish: 'Finish route',
    finished: 'Route done',
    nextStop: 'Next stop',
    position: '%{number} of %{total}',
    todayRoute: 'Today’s route',
    visitedCount: {
      one: '%{visited} of %{count} stop visited',
      other: '%{visited} of %{count} stops visited',
    },
    actions: 'Route actions',
  },
} as const;
