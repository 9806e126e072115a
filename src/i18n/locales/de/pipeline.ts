import type { Catalog } from '../../messages';

export const pipeline: Catalog['pipeline'] = {
  search: 'Deals durchsuchen',
  closeSearch: 'Suche schließen',
  idle: { one: 'Seit %{count} Tag inaktiv', other: 'Seit %{count} Tagen inaktiv' },
  noFollowUp: 'Keine Wiedervorlage',
  emptyStage: 'Keine Deals in dieser Phase',
  totals: {
    open: { one: 'Offen · %{count} Deal', other: 'Offen · %{count} Deals' },
    won: { one: 'Gewonnen · %{count} Deal', other: 'Gewonnen · %{count} Deals' },
    lost: { one: 'Verloren · %{count} Deal', other: 'Verloren · %{count} Deals' },
  },
  weightedValue: 'Gewichteter Wert',
  thisMonth: { won: 'Im Monat gewonnen', lost: 'Im Monat verloren' },
  empty: {
    open: {
      title: 'Noch keine Deals',
      message: 'Legen Sie einen Deal an und verfolgen Sie ihn vom ersten Anruf bis zum Abschluss.',
    },
    won: {
      title: 'Noch keine gewonnenen Deals',
      message: 'Hier erscheinen Deals, die Sie als gewonnen markieren.',
    },
    lost: {
      title: 'Keine verlorenen Deals',
      message: 'Hier erscheinen Deals, die Sie als verloren markieren.',
    },
  },
  importDeals: 'Deals importieren',
  noOpenDeals: 'Keine offenen Deals',
};
