export const pipeline = {
  search: 'Search deals',
  closeSearch: 'Close search',
  idle: { one: 'Idle for %{count} day', other: 'Idle for %{count} days' },
  noFollowUp: 'No follow-up',
  emptyStage: 'No deals in this stage',
  totals: {
    open: { one: 'Open value · %{count} deal', other: 'Open value · %{count} deals' },
    won: { one: 'Won value · %{count} deal', other: 'Won value · %{count} deals' },
    lost: { one: 'Lost value · %{count} deal', other: 'Lost value · %{count} deals' },
  },
  weightedValue: 'Weighted value',
  thisMonth: { won: 'Won this month', lost: 'Lost this month' },
  empty: {
    open: { title: 'No deals yet', message: 'Add a deal to follow it from first call to close.' },
    won: { title: 'No won deals yet', message: 'Deals that you mark as won appear here.' },
    lost: { title: 'No lost deals', message: 'Deals that you mark as lost appear here.' },
  },
  importDeals: 'Import deals',
  noOpenDeals: 'No open deals',
} as const;
