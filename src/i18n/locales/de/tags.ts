import type { Catalog } from '../../messages';

export const tags: Catalog['tags'] = {
  title: 'Labels',
  name: 'Name',
  add: 'Neues Label',
  addShort: '+ Label',
  edit: 'Label bearbeiten',
  saved: 'Label gespeichert',
  findOrCreate: 'Label suchen oder anlegen',
  createNamed: '„%{name}“ anlegen',
  pickerHint: 'Geben Sie einen Namen ein, um das erste anzulegen.',
  nameTaken: 'Ein Label mit diesem Namen gibt es bereits.',
  tooMany: 'Ein Kontakt oder Deal kann bis zu %{max} Labels haben.',
  contactCount: { one: '%{count} Kontakt', other: '%{count} Kontakte' },
  emptyTitle: 'Noch keine Labels',
  emptyMessage: 'Mit Labels gruppieren Sie Kontakte und Deals, um Karte und Listen zu filtern.',
  deletion: {
    title: 'Label „%{name}“ löschen?',
    message: 'Es wird von allen Kontakten und Deals entfernt.',
    done: 'Label gelöscht',
  },
};
