import type { Catalog } from '../../messages';

export const duplicates: Catalog['duplicates'] = {
  title: 'Dubletten',
  rowTitle: 'Dubletten finden',
  rowSubtitle: 'Doppelte Kontakte prüfen und zusammenführen',
  count: { one: '%{count} mögliche Dublette', other: '%{count} mögliche Dubletten' },
  emptyTitle: 'Keine Dubletten gefunden',
  emptyMessage: 'Verglichen werden E-Mail, Telefonnummer, Name, Firma und Adresse.',
  reasons: {
    email: 'Gleiche E-Mail',
    phone: 'Gleiche Telefonnummer',
    company: 'Name und Firma gleich',
    address: 'Name und Adresse gleich',
    name: 'Gleicher Name',
  },
  review: 'Prüfen',
  dismiss: 'Beide behalten',
  dismissed: 'Beide Kontakte bleiben erhalten',
  merge: {
    title: 'Kontakte zusammenführen',
    conflict: 'Diese Angaben weichen voneinander ab. Wählen Sie, welche gelten sollen.',
    name: 'Name',
    result: 'Nach dem Zusammenführen',
    records: 'Deals, Aktivitäten, Labels und Routenstopps beider Kontakte bleiben erhalten.',
    teammateRoutes: {
      one: '%{count} Route eines Teammitglieds verliert diesen Stopp, da Sie nur Ihre eigenen Routen ändern können.',
      other:
        '%{count} Routen von Teammitgliedern verlieren diesen Stopp, da Sie nur Ihre eigenen Routen ändern können.',
    },
    confirm: 'Zusammenführen',
    done: 'Kontakte zusammengeführt',
    notFound: 'Einer dieser Kontakte wurde gelöscht',
  },
};
