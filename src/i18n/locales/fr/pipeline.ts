import type { Catalog } from '../../messages';

export const pipeline: Catalog['pipeline'] = {
  search: 'Rechercher une affaire',
  closeSearch: 'Fermer la recherche',
  idle: { one: 'Inactive depuis %{count} jour', other: 'Inactive depuis %{count} jours' },
  noFollowUp: 'Aucune relance',
  emptyStage: 'Aucune affaire à cette étape',
  totals: {
    open: { one: 'En cours · %{count} affaire', other: 'En cours · %{count} affaires' },
    won: { one: 'Gagné · %{count} affaire', other: 'Gagné · %{count} affaires' },
    lost: { one: 'Perdu · %{count} affaire', other: 'Perdu · %{count} affaires' },
  },
  weightedValue: 'Montant pondéré',
  thisMonth: { won: 'Gagné ce mois-ci', lost: 'Perdu ce mois-ci' },
  empty: {
    open: {
      title: 'Pas encore d’affaires',
      message: 'Ajoutez une affaire pour la suivre du premier appel à la signature.',
    },
    won: {
      title: 'Pas encore d’affaire gagnée',
      message: 'Les affaires que vous marquez comme gagnées s’affichent ici.',
    },
    lost: {
      title: 'Aucune affaire perdue',
      message: 'Les affaires que vous marquez comme perdues s’affichent ici.',
    },
  },
  importDeals: 'Importer des affaires',
  noOpenDeals: 'Aucune affaire en cours',
};
