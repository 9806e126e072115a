import type { Catalog } from '../../messages';

export const errors: Catalog['errors'] = {
  unexpected: 'Etwas ist schiefgelaufen. Versuchen Sie es erneut.',
  saveFailed:
    'Ihre Änderung wurde nicht gespeichert. Prüfen Sie den freien Speicher auf diesem Gerät und versuchen Sie es erneut.',
  loadFailed: 'Anzeige nicht möglich',
  loadFailedMessage: 'Ihre Daten sind sicher. Versuchen Sie es erneut.',
  noAppForLink: 'Keine App auf diesem Gerät kann das öffnen.',
  codes: {
    network_error: 'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung.',
    timeout: 'Der Server hat nicht rechtzeitig geantwortet. Versuchen Sie es erneut.',
    invalid_response:
      'Der Server ist nicht erreichbar. Möglicherweise müssen Sie sich erst in diesem Netzwerk anmelden.',
    rate_limited: 'Zu viele Versuche. Warten Sie kurz und versuchen Sie es erneut.',
    service_unavailable:
      'Der Server ist nicht verfügbar. Versuchen Sie es in ein paar Minuten erneut.',
    internal_error: 'Auf dem Server ist ein Fehler aufgetreten. Versuchen Sie es erneut.',
    bad_request:
      'Der Server konnte die Anfrage nicht verarbeiten. Prüfen Sie Ihre Eingaben und versuchen Sie es erneut.',
    invalid_request:
      'Der Server hat die Anfrage abgelehnt. Prüfen Sie Ihre Eingaben und versuchen Sie es erneut.',
    body_too_large: 'Die Daten sind zu groß zum Senden.',
    not_found: 'Der Server konnte das nicht finden. Suchen Sie nach einem App-Update.',
    method_not_allowed: 'Der Server unterstützt das nicht. Suchen Sie nach einem App-Update.',
    conflict: 'Jemand hat das im selben Moment geändert. Versuchen Sie es erneut.',
    forbidden: 'Dazu fehlt Ihnen die Berechtigung.',
    unauthorized: 'Der Server konnte Ihre Identität nicht bestätigen. Versuchen Sie es erneut.',
    session_expired:
      'Ihre Anmeldung ist abgelaufen. Ihre Einträge bleiben auf diesem Gerät erhalten.',
    invalid_refresh_token: 'Ihre Anmeldung ist abgelaufen. Melden Sie sich erneut an.',
    invalid_credentials: 'Die E-Mail-Adresse oder das Passwort ist falsch.',
    wrong_password: 'Dieses Passwort ist falsch.',
    email_taken:
      'Für diese Adresse gibt es bereits ein Konto. Melden Sie sich an oder setzen Sie Ihr Passwort zurück.',
    invalid_reset_code:
      'Dieser Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    membership_ended: 'Sie sind nicht mehr Mitglied dieses Arbeitsbereichs.',
    not_a_member: 'Der Server führt Sie nicht als Mitglied dieses Arbeitsbereichs.',
    owner_required: 'Das kann nur der Inhaber des Arbeitsbereichs.',
    workspace_id_taken:
      'Dieser Arbeitsbereich wurde von einem anderen Konto hochgeladen oder ist gelöscht.',
    ownership_transfer_required:
      'Sie sind Inhaber eines Arbeitsbereichs mit weiteren Mitgliedern. Ernennen Sie zuerst eines davon zum Inhaber oder löschen Sie den Arbeitsbereich.',
    already_member: 'Dieses Konto ist bereits Mitglied des Arbeitsbereichs.',
    member_not_found: 'Diese Person ist nicht mehr Mitglied des Arbeitsbereichs.',
    invite_not_found: 'Diese Einladung wurde bereits angenommen oder widerrufen.',
    invalid_invite_code:
      'Dieser Code ist falsch, schon verwendet oder abgelaufen. Bitten Sie den Inhaber um eine neue Einladung.',
    invalid_cursor:
      'Der Server konnte die Synchronisierung nicht beim letzten Stand dieses Geräts fortsetzen.',
    photo_not_found: 'Dieses Foto liegt nicht auf dem Server.',
    invalid_photo: 'Der Server kann dieses Foto nicht lesen.',
    photo_too_large: 'Dieses Foto ist größer, als der Server erlaubt.',
    too_many_photos:
      'Diese Aktivität hat zu viele Fotos. Löschen Sie einige und versuchen Sie es erneut.',
    photo_storage_full:
      'Der Fotospeicher dieses Arbeitsbereichs ist voll. Bitten Sie den Betreiber Ihres Servers um mehr Platz.',
    address_not_found: 'Diese Adresse wurde nicht gefunden.',
    geocoder_unavailable:
      'Die Adresssuche ist gerade nicht verfügbar. Versuchen Sie es in ein paar Minuten erneut.',
    start_unreachable:
      'In der Nähe des Startpunkts gibt es keine Straße. Wählen Sie einen anderen.',
    router_unavailable:
      'Routen können gerade nicht berechnet werden. Versuchen Sie es in ein paar Minuten erneut.',
    solver_busy: 'Der Server plant gerade andere Routen. Versuchen Sie es gleich noch einmal.',
    routing_timeout: 'Die Planung dieser Route hat zu lange gedauert. Versuchen Sie es erneut.',
  },
};
