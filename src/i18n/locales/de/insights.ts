import type { Catalog } from '../../messages';

export const insights: Catalog['insights'] = {
  title: 'Auswertung',
  filters: {
    owner: 'Zuständig: %{name}',
    allOwners: 'Ganzes Team',
    currency: 'Währung: %{currency}',
  },
  periods: {
    last7Days: 'Letzte 7 Tage',
    last30Days: 'Letzte 30 Tage',
    last90Days: 'Letzte 90 Tage',
    thisMonth: 'Dieser Monat',
    lastMonth: 'Letzter Monat',
    thisQuarter: 'Dieses Quartal',
    lastQuarter: 'Letztes Quartal',
    thisYear: 'Dieses Jahr',
    lastYear: 'Letztes Jahr',
  },
  dateRange: '%{firstDate} – %{lastDate}',
  shortNumber: {
    firstPower: '%{value}k',
    secondPower: '%{value} Mio',
    thirdPower: '%{value} Mrd',
  },
  open: { title: 'Offene Deals', subtitle: 'Stand heute', value: 'Offener Wert' },
  forecast: {
    title: 'Prognose',
    subtitle: 'Nach erwartetem Abschlussmonat, in %{currency}',
    total: 'Gesamt',
    weighted: 'Gewichtet',
    month: 'Erwartet im %{month}',
    overdue: 'Überfällig',
    later: 'Später',
    undated: 'Ohne Datum',
  },
  stages: { title: 'Offener Wert nach Phase' },
  results: { title: 'Ergebnisse' },
  outcomes: {
    title: 'Gewonnen und verloren',
    winRate: 'Erfolgsquote',
    won: 'Gewonnene Deals',
    lost: 'Verlorene Deals',
    empty: 'In diesem Zeitraum wurden keine Deals gewonnen oder verloren.',
  },
  lossReasons: {
    title: 'Verlustgründe',
    unspecified: 'Kein Grund angegeben',
    remaining: 'Andere Gründe',
    empty: 'In diesem Zeitraum gingen keine Deals verloren.',
  },
  activities: {
    title: 'Aktivitäten pro Woche',
    listTitle: 'Aktivitäten',
    subtitle: 'Geplante Aktivitäten zählen nicht mit',
    count: { one: '%{count} Aktivität', other: '%{count} Aktivitäten' },
    formerMember: 'Ehemaliges Mitglied',
    empty: 'In diesem Zeitraum wurden keine Aktivitäten erfasst.',
  },
  noRecords: 'Zu dieser Kennzahl gibt es keine Einträge',
  empty: {
    title: 'Noch keine Auswertung',
    message:
      'Legen Sie Deals an und erfassen Sie Aktivitäten, um Prognose und Ergebnisse zu sehen.',
  },
};
