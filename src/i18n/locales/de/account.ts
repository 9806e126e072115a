import type { Catalog } from '../../messages';

export const account: Catalog['account'] = {
  title: 'Konto',
  signedOut: {
    title: 'Anmelden oder Konto erstellen',
    subtitle: 'Im Team arbeiten und Geräte synchronisieren',
  },
  offline: 'Sie sind offline. Dafür ist eine Verbindung nötig.',
  changesOffline: 'Sie sind offline. Für Änderungen am Konto ist eine Verbindung nötig.',
  editName: 'Namen ändern',
  nameHint: 'Ihr Team sieht ihn bei Ihren Einträgen und Aktivitäten.',
  nameSaved: 'Name gespeichert',
  password: {
    action: 'Passwort ändern',
    explanation: 'Auf Ihren anderen Geräten müssen Sie sich danach neu anmelden.',
    changed: 'Passwort geändert',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Ihre geteilten Arbeitsbereiche sind auf diesem Gerät bis zur nächsten Anmeldung ausgeblendet.',
    unsentTitle: 'Trotz nicht gesendeter Änderungen abmelden?',
    unsentMessage: {
      one: '%{count} Änderung hat Ihr Team noch nicht erreicht. Sie bleibt auf diesem Gerät und wird erst gesendet, wenn Sie sich hier wieder anmelden.',
      other:
        '%{count} Änderungen haben Ihr Team noch nicht erreicht. Die Änderungen bleiben auf diesem Gerät und werden erst gesendet, wenn Sie sich hier wieder anmelden.',
    },
  },
  deletion: {
    action: 'Konto löschen',
    warning:
      'Ihr Konto und alle Arbeitsbereiche, in denen Sie das einzige Mitglied sind, werden endgültig gelöscht.',
    explanation:
      'In anderen Arbeitsbereichen gehen Ihre Einträge an den Inhaber. Ein Arbeitsbereich, der nur auf diesem Gerät liegt, bleibt erhalten.',
    done: 'Konto gelöscht',
  },
};
