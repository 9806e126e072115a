import type { Catalog } from '../../messages';

export const duplicates: Catalog['duplicates'] = {
  title: 'Duplicati',
  rowTitle: 'Trova duplicati',
  rowSubtitle: 'Controlla e unisci i contatti doppi',
  count: { one: '%{count} possibile duplicato', other: '%{count} possibili duplicati' },
  emptyTitle: 'Nessun duplicato trovato',
  emptyMessage: 'I contatti vengono confrontati per e-mail, telefono, nome, azienda e indirizzo.',
  reasons: {
    email: 'Stessa e-mail',
    phone: 'Stesso telefono',
    company: 'Stesso nome e azienda',
    address: 'Stesso nome e indirizzo',
    name: 'Stesso nome',
  },
  review: 'Controlla',
  dismiss: 'Tieni entrambi',
  dismissed: 'Mantenuti entrambi i contatti',
  merge: {
    title: 'Unisci contatti',
    conflict: 'Questi dati sono diversi. Scegli quali tenere.',
    name: 'Nome',
    result: 'Dopo l’unione',
    records: 'Trattative, attività, tag e tappe di entrambi i contatti vengono mantenuti.',
    teammateRoutes: {
      one: '%{count} percorso di un collega perde questa tappa, perché puoi modificare solo i tuoi percorsi.',
      other:
        '%{count} percorsi di colleghi perdono questa tappa, perché puoi modificare solo i tuoi percorsi.',
    },
    confirm: 'Unisci',
    done: 'Contatti uniti',
    notFound: 'Uno di questi contatti è stato eliminato',
  },
};
