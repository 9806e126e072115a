import type { Catalog } from '../../messages';

export const map: Catalog['map'] = {
  search: 'Kontakte und Deals suchen',
  cluster: { one: 'Gruppe mit %{count} Pin', other: 'Gruppe mit %{count} Pins' },
  selectedPin: 'Ausgewählt: %{name}',
  atThisPosition: {
    contacts: { one: '%{count} Kontakt hier', other: '%{count} Kontakte hier' },
    deals: { one: '%{count} Deal hier', other: '%{count} Deals hier' },
    empty: 'Hier ist nichts mehr',
  },
  resultCount: {
    contacts: { one: '%{count} Kontakt', other: '%{count} Kontakte' },
    deals: { one: '%{count} offener Deal', other: '%{count} offene Deals' },
  },
  layers: {
    title: 'Ebenen',
    contacts: 'Kontakte',
    deals: 'Deals',
    noDeals: 'Keine offenen Deals auf der Karte',
    showContacts: 'Kontakte anzeigen',
    showAllPins: 'Alle Pins zeigen',
  },
  legend: { title: 'Pin-Farben', noDeal: 'Kein Deal' },
  nearby: {
    title: 'In der Nähe',
    user: 'Mein Standort',
    mapCenter: 'Kartenmitte',
    radius: 'Umkreis %{distance}',
    filteredCount: {
      one: '%{count} Kontakt passt zu Ihren Filtern',
      other: '%{count} Kontakte passen zu Ihren Filtern',
    },
    empty: 'Keine Kontakte in dieser Gegend',
    widen: 'Im Umkreis von %{distance} suchen',
    addToRoute: '%{name} zur Route hinzufügen',
    removeFromRoute: '%{name} aus der Route entfernen',
  },
  lasso: {
    start: 'Lasso',
    hint: 'Pins einkreisen',
    selectAll: 'Alle sichtbaren',
    noPins: 'In diesem Bereich gibt es keine Pins.',
  },
  filters: {
    title: 'Filter',
    clear: 'Filter zurücksetzen',
    noResults: 'Keine passenden Pins',
    tagIds: 'Labels',
    stageIds: 'Phasen',
    ownerIds: 'Zuständig',
    openFollowUp: 'Offene Wiedervorlage',
    withCount: '%{label} · %{count}',
    showResults: { one: '%{count} Treffer anzeigen', other: '%{count} Treffer anzeigen' },
    value: {
      label: 'Wert',
      title: 'Deal-Wert',
      min: 'Minimum',
      max: 'Maximum',
      noLimit: 'Unbegrenzt',
      apply: 'Anwenden',
      atLeast: 'Ab %{min}',
      atMost: 'Bis %{max}',
      between: '%{min} – %{max}',
      invalidAmount: 'Geben Sie einen Betrag wie %{example} ein.',
      maxBelowMin: 'Das Maximum liegt unter dem Minimum.',
    },
  },
  unplaced: {
    button: 'Ohne Pin · %{count}',
    title: 'Ohne Pin',
    subtitle: { one: '%{count} Kontakt ohne Pin', other: '%{count} Kontakte ohne Pin' },
    empty: 'Alle Kontakte sind auf der Karte',
  },
  placement: {
    pin: 'Neue Position',
    hint: 'Auf die Karte tippen oder Pin ziehen',
    keep: 'Übernehmen',
    saved: 'Pin gespeichert',
  },
  location: {
    locateMe: 'Meinen Standort zeigen',
    deniedTitle: 'Kein Zugriff auf den Standort',
    deniedMessage:
      'Erlauben Sie ihn in den Einstellungen, um zu sehen, wo Sie sind und wie weit Ihre Kontakte entfernt sind.',
    unavailable:
      'Ihr Standort ist nicht verfügbar. Prüfen Sie, ob die Ortungsdienste aktiviert sind.',
  },
};
