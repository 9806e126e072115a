export const duplicates = {
  title: 'Duplicates',
  rowTitle: 'Find duplicates',
  rowSubtitle: 'Review and merge contacts that appear twice',
  count: { one: '%{count} possible duplicate', other: '%{count} possible duplicates' },
  emptyTitle: 'No duplicates found',
  emptyMessage: 'Contacts are compared by e-mail, phone number, name, company and address.',
  reasons: {
    email: 'Same e-mail',
    phone: 'Same phone number',
    company: 'Same name and company',
    address: 'Same name and address',
    name: 'Same name',
  },
  review: 'Review',
  dismiss: 'Keep both',
  dismissed: 'Both contacts kept',
  merge: {
    title: 'Merge contacts',
    conflict: 'These details differ. Choose which to keep.',
    name: 'Name',
    result: 'After the merge',
    records: 'The deals, activities, tags and route stops of both contacts are kept.',
    teammateRoutes: {
      one: '%{count} route of a teammate loses this stop, because only its owner can change it.',
      other:
        '%{count} routes of teammates lose this stop, because only their owners can change them.',
    },
    confirm: 'Merge',
    done: 'Contacts merged',
    notFound: 'One of these contacts has been deleted',
  },
} as const;
