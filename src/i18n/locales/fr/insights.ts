import type { Catalog } from '../../messages';

export const insights: Catalog['insights'] = {
  title: 'Analyses',
  filters: {
    owner: 'Responsable : %{name}',
    allOwners: 'Toute l’équipe',
    currency: 'Devise : %{currency}',
  },
  periods: {
    last7Days: '7 derniers jours',
    last30Days: '30 derniers jours',
    last90Days: '90 derniers jours',
    thisMonth: 'Ce mois-ci',
    lastMonth: 'Mois dernier',
    thisQuarter: 'Ce trimestre',
    lastQuarter: 'Trimestre dernier',
    thisYear: 'Cette année',
    lastYear: 'Année dernière',
  },
  dateRange: '%{firstDate} – %{lastDate}',
  shortNumber: { firstPower: '%{value} k', secondPower: '%{value} M', thirdPower: '%{value} Md' },
  open: { title: 'Affaires en cours', subtitle: 'À ce jour', value: 'Montant en cours' },
  forecast: {
    title: 'Prévisions',
    subtitle: 'Par mois de clôture prévue, en %{currency}',
    total: 'Total',
    weighted: 'Pondéré',
    month: 'Prévu en %{month}',
    overdue: 'En retard',
    later: 'Plus tard',
    undated: 'Sans date',
  },
  stages: { title: 'Montant en cours par étape' },
  results: { title: 'Résultats' },
  outcomes: {
    title: 'Gagnées et perdues',
    winRate: 'Taux de réussite',
    won: 'Affaires gagnées',
    lost: 'Affaires perdues',
    empty: 'Aucune affaire gagnée ou perdue sur cette période.',
  },
  lossReasons: {
    title: 'Motifs de perte',
    unspecified: 'Sans motif',
    remaining: 'Autres motifs',
    empty: 'Aucune affaire perdue sur cette période.',
  },
  activities: {
    title: 'Activités par semaine',
    listTitle: 'Activités',
    subtitle: 'Hors activités planifiées',
    count: { one: '%{count} activité', other: '%{count} activités' },
    formerMember: 'Ancien membre',
    empty: 'Aucune activité notée sur cette période.',
  },
  noRecords: 'Aucune fiche n’entre dans ce chiffre',
  empty: {
    title: 'Pas encore d’analyses',
    message:
      'Ajoutez des affaires et notez des activités pour voir vos prévisions et vos résultats.',
  },
};
