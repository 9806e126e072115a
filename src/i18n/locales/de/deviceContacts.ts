import type { Catalog } from '../../messages';

export const deviceContacts: Catalog['deviceContacts'] = {
  title: 'Gerätekontakte',
  rowTitle: 'Von diesem Gerät importieren',
  rowSubtitle: 'Personen aus Ihrem Adressbuch wählen',
  fields: {
    firstName: 'Vorname',
    lastName: 'Nachname',
    company: 'Firma',
    phones: 'Telefon',
    emails: 'E-Mail',
    address: 'Adresse',
  },
  intro: {
    title: 'Nutzen Sie Ihr Adressbuch',
    message: 'Pinroute braucht Ihre Erlaubnis, um die Kontakte auf diesem Gerät zu lesen.',
    selectionTitle: 'Sie treffen die Auswahl',
    selectionMessage: 'Nur die Kontakte, die Sie auswählen, werden kopiert.',
    safetyTitle: 'Ihr Adressbuch bleibt, wie es ist',
    safetyMessage: 'Dort ändert sich nichts, bis Sie Änderungen übertragen.',
    separationTitle: 'Vertriebsdaten bleiben in Pinroute',
    separationMessage: 'Labels, Deals und Aktivitäten gelangen nie in Ihr Adressbuch.',
  },
  denied: {
    title: 'Kein Zugriff auf Kontakte',
    message:
      'Pinroute braucht Zugriff, um Kontakte zu importieren und Änderungen ins Adressbuch zu übertragen. Sie können ihn in den Systemeinstellungen erlauben.',
  },
  limited: {
    message: 'Pinroute sieht nur die Kontakte, die Sie freigegeben haben.',
    chooseMore: 'Kontakte wählen',
  },
  list: {
    emptyTitle: 'Keine Kontakte zum Importieren',
    emptyMessage: 'Pinroute findet auf diesem Gerät keinen Kontakt mit Name oder Firma.',
    deselectAll: 'Auswahl aufheben',
    alreadyImported: 'Bereits importiert',
  },
  options: {
    title: { one: '%{count} Kontakt importieren', other: '%{count} Kontakte importieren' },
    masterTitle: 'Pinroute hat Vorrang bei',
    masterMessage:
      'Bei einem erneuten Import behalten diese Felder ihre Werte aus Pinroute. Die übrigen werden vom Gerät aktualisiert.',
    teamNotice: 'Alle in „%{workspace}“ sehen die Kontakte, die Sie importieren.',
    confirm: 'Importieren',
  },
  progress: 'Kontakte werden importiert …',
  summary: {
    title: 'Import abgeschlossen',
    message: 'Ihr Adressbuch wurde nicht verändert.',
    createdCount: 'Neue Kontakte',
    matchedCount: 'Vorhandenen Kontakten zugeordnet',
    refreshedCount: 'Vom Gerät aktualisiert',
    unchangedCount: 'Unverändert',
    showContacts: 'Kontakte anzeigen',
    showMap: 'Karte anzeigen',
  },
  writeBack: {
    title: 'Ins Adressbuch übertragen',
    action: 'Übertragen',
    pending: 'Dieser Kontakt hat Änderungen, die noch nicht in Ihrem Adressbuch stehen.',
    preview: 'Nur diese Werte ändern sich in Ihrem Adressbuch. Alles andere bleibt, wie es ist.',
    added: 'Hinzugefügt',
    removed: 'Entfernt',
    changed: 'Geändert',
    oldValue: 'Alter Wert: %{value}',
    newValue: 'Neuer Wert: %{value}',
    conflict:
      'Dieser Kontakt wurde auch auf dem Gerät geändert. Wählen Sie, welcher Wert gelten soll.',
    appValue: 'In Pinroute',
    deviceValue: 'Auf diesem Gerät',
    update: 'Adressbuch aktualisieren',
    done: 'Adressbuch aktualisiert',
    failed:
      'Das Adressbuch konnte nicht aktualisiert werden. Ihre Änderungen bleiben in Pinroute erhalten.',
    outdated: 'Dieser Kontakt wurde gerade geändert. Prüfen Sie die Werte erneut.',
    notWritten: 'Kontakt gespeichert, aber nicht ins Adressbuch übertragen',
    review: 'Prüfen',
    upToDateTitle: 'Nichts zu übertragen',
    upToDateMessage: 'Ihr Adressbuch enthält bereits alle Änderungen aus Pinroute.',
    missing:
      'Dieser Kontakt steht nicht in Ihrem Adressbuch. Sie können ihn mit diesen Angaben hinzufügen.',
    create: 'Ins Adressbuch aufnehmen',
    hiddenTitle: 'Pinroute sieht diesen Kontakt nicht',
    hiddenMessage:
      'Geben Sie ihn für Pinroute frei oder erlauben Sie vollen Zugriff, um ihn ins Adressbuch aufzunehmen.',
    unlink: 'Vom Adressbuch trennen',
    unlinked: 'Dieser Kontakt ist nicht mehr mit Ihrem Adressbuch verknüpft',
  },
  setting: {
    title: 'Automatisch übertragen',
    subtitle: 'Adressbuch aktualisieren, wenn Sie einen importierten Kontakt bearbeiten',
  },
};
