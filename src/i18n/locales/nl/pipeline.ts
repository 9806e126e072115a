import type { Catalog } from '../../messages';

export const pipeline: Catalog['pipeline'] = {
  search: 'Deals zoeken',
  closeSearch: 'Zoeken sluiten',
  idle: { one: '%{count} dag inactief', other: '%{count} dagen inactief' },
  noFollowUp: 'Geen opvolging',
  emptyStage: 'Geen deals in deze fase',
  totals: {
    open: { one: 'Open · %{count} deal', other: 'Open · %{count} deals' },
    won: { one: 'Gewonnen · %{count} deal', other: 'Gewonnen · %{count} deals' },
    lost: { one: 'Verloren · %{count} deal', other: 'Verloren · %{count} deals' },
  },
  weightedValue: 'Gewogen waarde',
  thisMonth: { won: 'Deze maand gewonnen', lost: 'Deze maand verloren' },
  empty: {
    open: {
      title: 'Nog geen deals',
      message: 'Voeg een deal toe en volg hem van het eerste gesprek tot de handtekening.',
    },
    won: {
      title: 'Nog geen gewonnen deals',
      message: 'Deals die je als gewonnen markeert, verschijnen hier.',
    },
    lost: {
      title: 'Geen verloren deals',
      message: 'Deals die je als verloren markeert, verschijnen hier.',
    },
  },
  importDeals: 'Deals importeren',
  noOpenDeals: 'Geen open deals',
};
