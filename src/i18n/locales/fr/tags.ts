import type { Catalog } from '../../messages';

export const tags: Catalog['tags'] = {
  title: 'Étiquettes',
  name: 'Nom',
  add: 'Nouvelle étiquette',
  addShort: '+ Étiquette',
  edit: 'Modifier l’étiquette',
  saved: 'Étiquette enregistrée',
  findOrCreate: 'Chercher ou créer une étiquette',
  createNamed: 'Créer « %{name} »',
  pickerHint: 'Saisissez un nom pour créer la première.',
  nameTaken: 'Une étiquette porte déjà ce nom.',
  tooMany: 'Un contact ou une affaire peut avoir jusqu’à %{max} étiquettes.',
  contactCount: { one: '%{count} contact', other: '%{count} contacts' },
  emptyTitle: 'Pas encore d’étiquettes',
  emptyMessage:
    'Les étiquettes regroupent vos contacts et vos affaires pour filtrer la carte et les listes.',
  deletion: {
    title: 'Supprimer l’étiquette « %{name} » ?',
    message: 'Elle sera retirée de tous les contacts et de toutes les affaires.',
    done: 'Étiquette supprimée',
  },
};
