import type { Catalog } from '../../messages';

export const workspaces: Catalog['workspaces'] = {
  section: 'Arbeitsbereich',
  title: 'Arbeitsbereiche',
  switch: 'Arbeitsbereich wechseln',
  summary: {
    solo: 'Nur auf diesem Gerät',
    owner: { one: 'Inhaber · %{count} Mitglied', other: 'Inhaber · %{count} Mitglieder' },
    member: { one: 'Mitglied · %{count} Person', other: 'Mitglied · %{count} Personen' },
    unsent: { one: '%{count} nicht gesendet', other: '%{count} nicht gesendet' },
  },
  chooser: {
    title: 'Arbeitsbereich wählen',
    firstTitle: 'Los geht’s',
    explanation:
      'Ein Arbeitsbereich enthält die Kontakte, Deals und Routen, die Sie mit Ihrem Team teilen.',
    yours: 'Ihre Arbeitsbereiche',
    add: 'Arbeitsbereich hinzufügen',
    offline:
      'Sie sind offline. Sie können die Arbeitsbereiche auf diesem Gerät öffnen, aber keinen hinzufügen.',
  },
  fields: {
    name: 'Name des Arbeitsbereichs',
    currency: 'Standardwährung',
    currencyHint: 'Für neue Deals',
    setByOwner: 'Vom Inhaber festgelegt',
  },
  create: {
    action: 'Arbeitsbereich erstellen',
    hint: 'Neu beginnen und Ihr Team einladen',
    submit: 'Erstellen',
  },
  join: {
    action: 'Einem Team beitreten',
    hint: 'Mit dem Code aus Ihrer Einladung',
    explanation: 'Sie treten als %{email} bei. Das Team sieht Ihren Namen und Ihre E-Mail-Adresse.',
    code: 'Einladungscode',
    submit: 'Beitreten',
    done: 'Sie sind „%{workspace}“ beigetreten',
  },
  upload: {
    action: '„%{workspace}“ hochladen',
    hint: 'Geräte synchronisieren und Ihr Team einladen',
    title: '„%{workspace}“ hochladen?',
    message:
      'Die Kontakte, Deals, Aktivitäten und Routen werden auf dem Server gespeichert und gehören zu %{email}. Danach müssen Sie angemeldet sein, um den Arbeitsbereich zu öffnen.',
    confirm: 'Hochladen',
  },
  settings: {
    title: 'Arbeitsbereich verwalten',
    hint: 'Name und Team',
    general: 'Allgemein',
    name: 'Name',
    rename: 'Arbeitsbereich umbenennen',
    saved: 'Arbeitsbereich gespeichert',
    team: 'Team',
    offline:
      'Sie sind offline. Für Änderungen an Arbeitsbereich und Team ist eine Verbindung nötig.',
  },
  members: {
    title: 'Mitglieder',
    owner: 'Inhaber',
    actions: 'Aktionen für %{name}',
    remove: 'Aus Arbeitsbereich entfernen',
    removeTitle: '%{name} entfernen?',
    removeWarning:
      'Die Person verliert sofort den Zugriff. Der Arbeitsbereich wird samt nicht gesendeter Änderungen von ihren Geräten gelöscht.',
    reassignTo: 'Einträge übergeben an',
    removed: '%{name} wurde entfernt',
  },
  transfer: {
    action: 'Zum Inhaber machen',
    title: '%{name} zum Inhaber machen?',
    message: 'Sie bleiben Mitglied, können aber Phasen, Team und Einstellungen nicht mehr ändern.',
    done: '%{name} ist jetzt Inhaber',
  },
  invites: {
    title: 'Einladungen',
    add: 'Teammitglied einladen',
    explanation:
      'Die Person erhält eine E-Mail mit einem Link und einem Einmalcode, der 7 Tage gilt. Mitglieder können alle Einträge sehen und bearbeiten.',
    submit: 'Einladung senden',
    sent: 'Einladung an %{email} gesendet',
    resend: 'Erneut einladen',
    revoke: 'Einladung widerrufen',
    revoked: 'Einladung an %{email} widerrufen',
    status: {
      open: 'Eingeladen · gültig bis %{date}',
      expired: 'Abgelaufen · erneut senden',
      undelivered: 'Nicht zugestellt · Adresse prüfen',
    },
  },
  leave: {
    action: 'Arbeitsbereich verlassen',
    title: '„%{workspace}“ verlassen?',
    message:
      'Ihre Einträge gehen an den Inhaber, und der Arbeitsbereich wird von Ihren Geräten gelöscht. Für eine Rückkehr brauchen Sie eine neue Einladung.',
    unsentMessage: {
      one: '%{count} Änderung wurde nicht gesendet und geht verloren. Ihre Einträge gehen an den Inhaber, und der Arbeitsbereich wird von Ihren Geräten gelöscht.',
      other:
        '%{count} Änderungen wurden nicht gesendet und gehen verloren. Ihre Einträge gehen an den Inhaber, und der Arbeitsbereich wird von Ihren Geräten gelöscht.',
    },
    confirm: 'Verlassen',
    done: 'Sie haben „%{workspace}“ verlassen',
  },
  deletion: {
    action: 'Arbeitsbereich löschen',
    warning:
      'Alle Kontakte, Deals, Aktivitäten und Routen darin werden für alle Mitglieder gelöscht. Das lässt sich nicht rückgängig machen.',
    soloWarning:
      'Alle Kontakte, Deals, Aktivitäten und Routen darin werden gelöscht. Da es sie nur auf diesem Gerät gibt, lässt sich das nicht rückgängig machen.',
    nameHint: 'Geben Sie zur Bestätigung „%{workspace}“ ein.',
    done: '„%{workspace}“ wurde gelöscht',
  },
};
