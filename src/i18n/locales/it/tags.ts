import type { Catalog } from '../../messages';

export const tags: Catalog['tags'] = {
  title: 'Tag',
  name: 'Nome',
  add: 'Nuovo tag',
  addShort: '+ Tag',
  edit: 'Modifica tag',
  saved: 'Tag salvato',
  findOrCreate: 'Cerca o crea un tag',
  createNamed: 'Crea “%{name}”',
  pickerHint: 'Scrivi un nome per creare il primo.',
  nameTaken: 'Esiste già un tag con questo nome.',
  tooMany: 'Ogni contatto o trattativa può avere fino a %{max} tag.',
  contactCount: { one: '%{count} contatto', other: '%{count} contatti' },
  emptyTitle: 'Ancora nessun tag',
  emptyMessage:
    'I tag raggruppano contatti e trattative, così puoi filtrare la mappa e gli elenchi.',
  deletion: {
    title: 'Eliminare il tag “%{name}”?',
    message: 'Verrà rimosso da tutti i contatti e da tutte le trattative.',
    done: 'Tag eliminato',
  },
};
