import type { Catalog } from '../../messages';

export const tags: Catalog['tags'] = {
  title: 'Tags',
  name: 'Naam',
  add: 'Nieuwe tag',
  addShort: '+ Tag',
  edit: 'Tag bewerken',
  saved: 'Tag opgeslagen',
  findOrCreate: 'Tag zoeken of maken',
  createNamed: '‘%{name}’ maken',
  pickerHint: 'Typ een naam om de eerste te maken.',
  nameTaken: 'Er is al een tag met deze naam.',
  tooMany: 'Een contact of deal kan maximaal %{max} tags hebben.',
  contactCount: { one: '%{count} contact', other: '%{count} contacten' },
  emptyTitle: 'Nog geen tags',
  emptyMessage:
    'Met tags groepeer je contacten en deals, zodat je de kaart en lijsten kunt filteren.',
  deletion: {
    title: 'Tag ‘%{name}’ verwijderen?',
    message: 'De tag wordt van alle contacten en deals verwijderd.',
    done: 'Tag verwijderd',
  },
};
