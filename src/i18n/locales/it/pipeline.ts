import type { Catalog } from '../../messages';

export const pipeline: Catalog['pipeline'] = {
  search: 'Cerca trattative',
  closeSearch: 'Chiudi ricerca',
  idle: { one: 'Ferma da %{count} giorno', other: 'Ferma da %{count} giorni' },
  noFollowUp: 'Nessun follow-up',
  emptyStage: 'Nessuna trattativa in questa fase',
  totals: {
    open: { one: 'Aperto · %{count} trattativa', other: 'Aperto · %{count} trattative' },
    won: { one: 'Vinto · %{count} trattativa', other: 'Vinto · %{count} trattative' },
    lost: { one: 'Perso · %{count} trattativa', other: 'Perso · %{count} trattative' },
  },
  weightedValue: 'Valore ponderato',
  thisMonth: { won: 'Vinto questo mese', lost: 'Perso questo mese' },
  empty: {
    open: {
      title: 'Ancora nessuna trattativa',
      message: 'Aggiungi una trattativa per seguirla dalla prima chiamata alla chiusura.',
    },
    won: {
      title: 'Ancora nessuna trattativa vinta',
      message: 'Qui compaiono le trattative che segni come vinte.',
    },
    lost: {
      title: 'Nessuna trattativa persa',
      message: 'Qui compaiono le trattative che segni come perse.',
    },
  },
  importDeals: 'Importa trattative',
  noOpenDeals: 'Nessuna trattativa aperta',
};
