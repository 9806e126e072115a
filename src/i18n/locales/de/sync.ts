import type { Catalog } from '../../messages';

export const sync: Catalog['sync'] = {
  title: 'Synchronisierung',
  syncNow: 'Jetzt synchronisieren',
  statusLabel: 'Synchronisierung: %{status}',
  status: {
    local: 'Auf diesem Gerät',
    synced: 'Aktuell',
    syncing: 'Sync läuft',
    offline: 'Offline',
    attention: 'Bitte prüfen',
  },
  unsentCount: { one: '%{count} nicht gesendet', other: '%{count} nicht gesendet' },
  lastSynced: 'Zuletzt synchronisiert',
  never: 'Nie',
  waitingChanges: 'Noch zu sendende Änderungen',
  states: {
    local: {
      title: 'Nur auf diesem Gerät',
      message:
        'Dieser Arbeitsbereich wird erst synchronisiert, wenn Sie ihn in Ihr Konto hochladen.',
    },
    synced: {
      title: 'Alles ist aktuell',
      message: 'Ihr Team sieht Ihre Änderungen, sobald Sie sie speichern.',
    },
    syncing: {
      title: 'Synchronisierung mit Ihrem Team',
      message: 'Sie können inzwischen weiterarbeiten.',
    },
    uploading: {
      title: 'Ihr Arbeitsbereich wird hochgeladen',
      message:
        'Sie können weiterarbeiten. Nach einer Unterbrechung geht der Upload an derselben Stelle weiter.',
    },
    rejected: {
      title: 'Einige Änderungen wurden abgelehnt',
      message:
        'Die Änderungen bleiben unten stehen, bis Sie sie erneut senden oder verwerfen. Alles andere wird wie gewohnt synchronisiert.',
    },
    offline: {
      title: 'Sie sind offline',
      message:
        'Ihre Änderungen sind auf diesem Gerät gespeichert und werden gesendet, sobald Sie wieder online sind.',
    },
    unreachable: {
      title: 'Der Server ist nicht erreichbar',
      message:
        'Ihre Änderungen sind auf diesem Gerät gespeichert. Pinroute versucht es jede Minute erneut.',
    },
    signInRequired: {
      title: 'Zum Synchronisieren neu anmelden',
      message:
        'Ihre Sitzung ist abgelaufen. Ihre Änderungen bleiben bis zur Anmeldung auf diesem Gerät erhalten.',
    },
    noAccess: {
      title: 'Dieser Arbeitsbereich ist nicht verfügbar',
      message:
        'Der Server führt Sie nicht als Mitglied. Ihre Daten bleiben auf diesem Gerät erhalten. Bitten Sie den Inhaber um eine neue Einladung.',
    },
    storage: {
      title: 'Neue Daten konnten nicht gespeichert werden',
      message:
        'Geben Sie Speicher auf diesem Gerät frei und versuchen Sie es erneut. Keine Ihrer Änderungen geht verloren.',
    },
  },
  signIn: 'Anmelden',
  view: 'Ansehen',
  later: 'Später',
  uploadComplete: 'Ihr Arbeitsbereich ist hochgeladen.',
  wiped:
    'Sie haben keinen Zugriff mehr auf „%{name}“. Der Arbeitsbereich wurde deshalb von diesem Gerät entfernt.',
  firstPull: {
    title: '„%{name}“ wird vorbereitet',
    message:
      'Die Kontakte und Deals Ihres Teams werden geladen. Danach sind sie auch offline verfügbar.',
    paused: 'Der Download geht an derselben Stelle weiter.',
    progress: 'Download-Fortschritt',
  },
  rejections: {
    title: 'Abgelehnt',
    notice: {
      one: '%{count} Änderung wurde abgelehnt.',
      other: '%{count} Änderungen wurden abgelehnt.',
    },
    open: '%{name} öffnen',
    retryAll: 'Alle wiederholen',
    discard: 'Verwerfen',
    discardAll: 'Alle verwerfen',
    discardTitle: { one: 'Diese Änderung verwerfen?', other: '%{count} Änderungen verwerfen?' },
    discardMessage:
      'Ihre Eingaben gibt es nur auf diesem Gerät. Sie lassen sich nicht wiederherstellen.',
    actions: {
      create: 'Hinzugefügt',
      edit: 'Bearbeitet',
      delete: 'Gelöscht',
      restore: 'Wiederhergestellt',
    },
    entities: {
      contact: 'Kontakt',
      deal: 'Deal',
      stage: 'Phase',
      activity: 'Aktivität',
      tag: 'Label',
      route: 'Route',
      photo: 'Foto',
    },
    fields: {
      firstName: 'Vorname',
      lastName: 'Nachname',
      company: 'Firma',
      address: 'Adresse',
      phones: 'Telefon',
      emails: 'E-Mail',
      title: 'Titel',
      value: 'Wert',
      probability: 'Wahrscheinlichkeit',
      expectedClose: 'Erwarteter Abschluss',
      lostReason: 'Verlustgrund',
      name: 'Name',
      defaultProbability: 'Wahrscheinlichkeit',
      note: 'Notiz',
      followUpDue: 'Wiedervorlage',
      date: 'Datum',
    },
    unknownReason: 'Der Server hat diese Änderung abgelehnt.',
    reasons: {
      invalid_payload:
        'Einer der Werte ist nicht zulässig. Öffnen Sie den Eintrag, um ihn zu korrigieren.',
      invalid_reference: 'Die Änderung gehört zu einem Eintrag, der den Server nicht erreicht hat.',
      record_not_found:
        'Dieser Eintrag hat den Server nicht erreicht. Mit „Wiederholen“ senden Sie ihn vollständig.',
      record_purged: 'Dieser Eintrag oder sein Kontakt wurde endgültig gelöscht.',
      owner_required: 'Nur der Inhaber des Arbeitsbereichs kann Phasen ändern.',
      route_owner_required: 'Nur die zuständige Person kann diese Route ändern.',
      too_many_stages: 'Die Pipeline hat bereits die maximale Anzahl an Phasen.',
      too_few_stages: 'Die Pipeline braucht mindestens zwei Phasen.',
      stage_not_empty: 'Diese Phase enthält noch Deals. Verschieben Sie sie zuerst.',
      body_too_large: 'Diese Änderung ist zu groß zum Senden.',
    },
  },
};
