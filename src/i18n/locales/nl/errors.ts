import type { Catalog } from '../../messages';

export const errors: Catalog['errors'] = {
  unexpected: 'Er is iets misgegaan. Probeer het opnieuw.',
  saveFailed:
    'Je wijziging is niet opgeslagen. Controleer de vrije opslag op dit apparaat en probeer het opnieuw.',
  loadFailed: 'Dit kon niet worden getoond',
  loadFailedMessage: 'Je gegevens zijn veilig. Probeer het opnieuw.',
  noAppForLink: 'Geen enkele app op dit apparaat kan dit openen.',
  codes: {
    network_error: 'De server is niet bereikbaar. Controleer je verbinding.',
    timeout: 'De server reageerde niet op tijd. Probeer het opnieuw.',
    invalid_response:
      'De server is niet bereikbaar. Misschien moet je eerst inloggen op dit netwerk.',
    rate_limited: 'Te veel pogingen. Wacht even en probeer het opnieuw.',
    service_unavailable:
      'De server is niet beschikbaar. Probeer het over een paar minuten opnieuw.',
    internal_error: 'Er is iets misgegaan op de server. Probeer het opnieuw.',
    bad_request: 'De server kon dit niet verwerken. Controleer je invoer en probeer het opnieuw.',
    invalid_request: 'De server heeft dit geweigerd. Controleer je invoer en probeer het opnieuw.',
    body_too_large: 'Dit is te groot om te verzenden.',
    not_found: 'De server kon dit niet vinden. Kijk of er een update van de app is.',
    method_not_allowed: 'De server ondersteunt dit niet. Kijk of er een update van de app is.',
    conflict: 'Iemand heeft dit op hetzelfde moment gewijzigd. Probeer het opnieuw.',
    forbidden: 'Je hebt hier geen rechten voor.',
    unauthorized: 'De server kon niet bevestigen wie je bent. Probeer het opnieuw.',
    session_expired: 'Je sessie is verlopen. Je records staan veilig op dit apparaat.',
    invalid_refresh_token: 'Je sessie is verlopen. Log opnieuw in.',
    invalid_credentials: 'Het e-mailadres of het wachtwoord klopt niet.',
    wrong_password: 'Dit wachtwoord klopt niet.',
    email_taken: 'Er is al een account met dit adres. Log in of stel je wachtwoord opnieuw in.',
    invalid_reset_code:
      'Deze code klopt niet of is verlopen. Controleer de code of vraag een nieuwe aan.',
    membership_ended: 'Je bent geen lid meer van deze werkruimte.',
    not_a_member: 'Je staat op de server niet als lid van deze werkruimte vermeld.',
    owner_required: 'Alleen de eigenaar van de werkruimte kan dit doen.',
    workspace_id_taken: 'Deze werkruimte is door een ander account geüpload of is verwijderd.',
    ownership_transfer_required:
      'Je bent eigenaar van een werkruimte met andere leden. Maak eerst een van hen eigenaar of verwijder die werkruimte.',
    already_member: 'Dit account is al lid van de werkruimte.',
    member_not_found: 'Deze persoon is geen lid meer van de werkruimte.',
    invite_not_found: 'Deze uitnodiging is al geaccepteerd of ingetrokken.',
    invalid_invite_code:
      'Deze code is onjuist, gebruikt of verlopen. Vraag de eigenaar om een nieuwe uitnodiging.',
    invalid_cursor:
      'De server kon de synchronisatie niet hervatten waar dit apparaat was gebleven.',
    photo_not_found: 'Deze foto staat niet op de server.',
    invalid_photo: 'De server kan deze foto niet lezen.',
    photo_too_large: 'Deze foto is groter dan de server toestaat.',
    too_many_photos:
      'Deze activiteit heeft te veel foto’s. Verwijder er een paar en probeer het opnieuw.',
    photo_storage_full:
      'De foto-opslag van deze werkruimte is vol. Vraag je serverbeheerder om meer ruimte.',
    address_not_found: 'Dit adres is niet gevonden.',
    geocoder_unavailable:
      'Adressen opzoeken lukt nu niet. Probeer het over een paar minuten opnieuw.',
    start_unreachable: 'Er is geen weg in de buurt van het startpunt. Kies een ander punt.',
    router_unavailable: 'Routes berekenen lukt nu niet. Probeer het over een paar minuten opnieuw.',
    solver_busy: 'De server is bezig met andere routes. Probeer het zo opnieuw.',
    routing_timeout: 'Het plannen van deze route duurde te lang. Probeer het opnieuw.',
  },
};
