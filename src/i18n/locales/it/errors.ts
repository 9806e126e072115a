import type { Catalog } from '../../messages';

export const errors: Catalog['errors'] = {
  unexpected: 'Qualcosa è andato storto. Riprova.',
  saveFailed:
    'La modifica non è stata salvata. Controlla lo spazio libero sul dispositivo e riprova.',
  loadFailed: 'Impossibile mostrare il contenuto',
  loadFailedMessage: 'I tuoi dati sono al sicuro. Riprova.',
  noAppForLink: 'Nessuna app di questo dispositivo può aprirlo.',
  codes: {
    network_error: 'Il server non è raggiungibile. Controlla la connessione.',
    timeout: 'Il server ha impiegato troppo a rispondere. Riprova.',
    invalid_response: 'Il server non è raggiungibile. Questa rete potrebbe richiedere l’accesso.',
    rate_limited: 'Troppi tentativi. Attendi un momento e riprova.',
    service_unavailable: 'Il server non è disponibile. Riprova tra qualche minuto.',
    internal_error: 'Si è verificato un errore sul server. Riprova.',
    bad_request: 'Il server non ha potuto elaborare la richiesta. Controlla i dati e riprova.',
    invalid_request: 'Il server ha rifiutato la richiesta. Controlla i dati e riprova.',
    body_too_large: 'Il contenuto è troppo grande per l’invio.',
    not_found: 'Il server non ha trovato l’elemento. Controlla se c’è un aggiornamento dell’app.',
    method_not_allowed:
      'Il server non supporta questa operazione. Controlla se c’è un aggiornamento dell’app.',
    conflict: 'Qualcuno ha fatto una modifica nello stesso momento. Riprova.',
    forbidden: 'Non hai il permesso di farlo.',
    unauthorized: 'Il server non ha potuto confermare la tua identità. Riprova.',
    session_expired: 'La sessione è scaduta. Le tue schede sono al sicuro su questo dispositivo.',
    invalid_refresh_token: 'La sessione è scaduta. Accedi di nuovo.',
    invalid_credentials: 'L’indirizzo e-mail o la password non sono corretti.',
    wrong_password: 'La password non è corretta.',
    email_taken: 'Esiste già un account con questo indirizzo. Accedi o reimposta la password.',
    invalid_reset_code: 'Il codice è errato o scaduto. Controllalo o richiedine uno nuovo.',
    membership_ended: 'Non fai più parte di quest’area di lavoro.',
    not_a_member: 'Sul server non risulti membro di quest’area di lavoro.',
    owner_required: 'Può farlo solo il proprietario dell’area di lavoro.',
    workspace_id_taken:
      'Quest’area di lavoro è stata caricata da un altro account o è stata eliminata.',
    ownership_transfer_required:
      'Possiedi un’area di lavoro con altri membri. Cedi prima la proprietà a uno di loro oppure eliminala.',
    already_member: 'Questo account fa già parte dell’area di lavoro.',
    member_not_found: 'Questa persona non fa più parte dell’area di lavoro.',
    invite_not_found: 'Questo invito è già stato accettato o revocato.',
    invalid_invite_code:
      'Il codice è errato, già usato o scaduto. Chiedi un nuovo invito al proprietario.',
    invalid_cursor:
      'Il server non ha potuto riprendere la sincronizzazione da dove si era fermato questo dispositivo.',
    photo_not_found: 'Questa foto non è sul server.',
    invalid_photo: 'Il server non riesce a leggere questa foto.',
    photo_too_large: 'Questa foto supera le dimensioni consentite dal server.',
    too_many_photos: 'Questa attività ha troppe foto. Eliminane alcune e riprova.',
    photo_storage_full:
      'Quest’area di lavoro ha esaurito lo spazio per le foto. Chiedine altro a chi gestisce il server.',
    address_not_found: 'Impossibile trovare questo indirizzo.',
    geocoder_unavailable:
      'La ricerca degli indirizzi non è disponibile. Riprova tra qualche minuto.',
    start_unreachable: 'Non ci sono strade vicino al punto di partenza. Scegline un altro.',
    router_unavailable: 'Il calcolo dei percorsi non è disponibile. Riprova tra qualche minuto.',
    solver_busy: 'Il server sta calcolando altri percorsi. Riprova tra poco.',
    routing_timeout: 'Il calcolo di questo percorso ha richiesto troppo tempo. Riprova.',
  },
};
