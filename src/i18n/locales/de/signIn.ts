import type { Catalog } from '../../messages';

export const signIn: Catalog['signIn'] = {
  headline: 'Ihr Gebiet auf einer Karte',
  tagline: 'Kontakte, Deals und Routen für den Außendienst, mit und ohne Empfang.',
  title: 'Willkommen',
  titleAfterExpiry: 'Erneut anmelden',
  submit: 'Anmelden',
  or: 'oder',
  useOfflineOnly: 'Nur offline nutzen',
  offlineExplanation:
    'Kein Konto nötig. Ihre Einträge bleiben auf diesem Gerät. Nur Adressen und Stopps werden gesendet, um Pins zu setzen und Routen zu planen.',
  soloWorkspaceName: 'Mein Arbeitsbereich',
  soloExplanation: 'Ihr Arbeitsbereich bleibt auf diesem Gerät, bis Sie ihn selbst hochladen.',
  expiryExplanation:
    'Ihre Einträge und nicht gesendeten Änderungen sind weiterhin auf diesem Gerät.',
  invitePending:
    'Sie wurden in ein Team eingeladen. Melden Sie sich an oder erstellen Sie ein Konto, um beizutreten.',
  fields: {
    name: 'Ihr Name',
    email: 'E-Mail',
    password: 'Passwort',
    currentPassword: 'Aktuelles Passwort',
    newPassword: 'Neues Passwort',
    passwordLength: 'Verwenden Sie mindestens %{min} Zeichen.',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort ausblenden',
  },
  signUp: {
    action: 'Konto erstellen',
    title: 'Erstellen Sie Ihr Konto',
    explanation:
      'Teilen Sie einen Arbeitsbereich mit Ihrem Team und nutzen Sie ihn auf all Ihren Geräten.',
  },
  reset: {
    action: 'Passwort vergessen?',
    title: 'Passwort zurücksetzen',
    explanation: 'Geben Sie die E-Mail-Adresse Ihres Kontos ein. Wir senden Ihnen einen Code.',
    sendCode: 'Code senden',
    codeTitle: 'Prüfen Sie Ihr Postfach',
    codeExplanation:
      'Falls es für %{email} ein Konto gibt, ist ein Code unterwegs. Er gilt eine Stunde lang.',
    code: 'Code aus der E-Mail',
    submit: 'Speichern und anmelden',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs',
  },
};
