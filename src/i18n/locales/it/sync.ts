import type { Catalog } from '../../messages';

export const sync: Catalog['sync'] = {
  title: 'Sincronizzazione',
  syncNow: 'Sincronizza ora',
  statusLabel: 'Sincronizzazione: %{status}',
  status: {
    local: 'Sul dispositivo',
    synced: 'Sincronizzato',
    syncing: 'Sincronizzazione',
    offline: 'Offline',
    attention: 'Da controllare',
  },
  unsentCount: { one: '%{count} da inviare', other: '%{count} da inviare' },
  lastSynced: 'Ultima sincronizzazione',
  never: 'Mai',
  waitingChanges: 'Modifiche in attesa di invio',
  states: {
    local: {
      title: 'Solo su questo dispositivo',
      message: 'Quest’area di lavoro non si sincronizza finché non la carichi sul tuo account.',
    },
    synced: {
      title: 'È tutto aggiornato',
      message: 'Il team vede le tue modifiche appena le salvi.',
    },
    syncing: {
      title: 'Sincronizzazione con il team',
      message: 'Nel frattempo puoi continuare a lavorare.',
    },
    uploading: {
      title: 'Caricamento dell’area di lavoro',
      message:
        'Puoi continuare a lavorare. Se il caricamento si interrompe, riprende da dove si era fermato.',
    },
    rejected: {
      title: 'Alcune modifiche sono state rifiutate',
      message:
        'Restano qui sotto finché non riprovi o le scarti. Tutto il resto si sincronizza come sempre.',
    },
    offline: {
      title: 'Sei offline',
      message:
        'Le modifiche sono salvate su questo dispositivo e saranno inviate quando tornerai online.',
    },
    unreachable: {
      title: 'Il server non è raggiungibile',
      message: 'Le modifiche sono salvate su questo dispositivo. Pinroute riprova ogni minuto.',
    },
    signInRequired: {
      title: 'Accedi di nuovo per sincronizzare',
      message:
        'La sessione è terminata. Le modifiche sono al sicuro su questo dispositivo fino al prossimo accesso.',
    },
    noAccess: {
      title: 'Quest’area di lavoro non è disponibile',
      message:
        'Sul server non risulti tra i membri. I tuoi dati sono al sicuro su questo dispositivo. Chiedi un nuovo invito al proprietario.',
    },
    storage: {
      title: 'Impossibile salvare gli aggiornamenti',
      message:
        'Libera spazio su questo dispositivo e riprova. Nessuna delle tue modifiche è andata persa.',
    },
  },
  signIn: 'Accedi',
  view: 'Vedi',
  later: 'Più tardi',
  uploadComplete: 'L’area di lavoro è stata caricata.',
  wiped: 'Non hai più accesso all’area “%{name}”, che è stata rimossa da questo dispositivo.',
  firstPull: {
    title: 'Preparazione di “%{name}”',
    message:
      'Download dei contatti e delle trattative del team. Poi saranno disponibili anche offline.',
    paused: 'Il download riprenderà da dove si è fermato.',
    progress: 'Avanzamento del download',
  },
  rejections: {
    title: 'Rifiutate',
    notice: {
      one: '%{count} modifica è stata rifiutata.',
      other: '%{count} modifiche sono state rifiutate.',
    },
    open: 'Apri %{name}',
    retryAll: 'Riprova tutte',
    discard: 'Scarta',
    discardAll: 'Scarta tutte',
    discardTitle: { one: 'Scartare questa modifica?', other: 'Scartare %{count} modifiche?' },
    discardMessage:
      'I dati inseriti esistono solo su questo dispositivo e non si potranno recuperare.',
    actions: {
      create: 'Aggiunta',
      edit: 'Modifica',
      delete: 'Eliminazione',
      restore: 'Ripristino',
    },
    entities: {
      contact: 'Contatto',
      deal: 'Trattativa',
      stage: 'Fase',
      activity: 'Attività',
      tag: 'Tag',
      route: 'Percorso',
      photo: 'Foto',
    },
    fields: {
      firstName: 'Nome',
      lastName: 'Cognome',
      company: 'Azienda',
      address: 'Indirizzo',
      phones: 'Telefono',
      emails: 'E-mail',
      title: 'Titolo',
      value: 'Valore',
      probability: 'Probabilità',
      expectedClose: 'Chiusura prevista',
      lostReason: 'Motivo della perdita',
      name: 'Nome',
      defaultProbability: 'Probabilità',
      note: 'Nota',
      followUpDue: 'Follow-up',
      date: 'Data',
    },
    unknownReason: 'Il server ha rifiutato questa modifica.',
    reasons: {
      invalid_payload: 'Uno dei valori non è ammesso. Apri la scheda per correggerlo.',
      invalid_reference: 'Appartiene a una scheda che non ha raggiunto il server.',
      record_not_found:
        'Questa scheda non ha raggiunto il server. Riprova per inviarla per intero.',
      record_purged: 'Questa scheda o il suo contatto sono stati eliminati definitivamente.',
      owner_required: 'Solo il proprietario dell’area di lavoro può modificare le fasi.',
      route_owner_required: 'Solo chi ne è responsabile può modificare questo percorso.',
      too_many_stages: 'La pipeline ha già il numero massimo di fasi.',
      too_few_stages: 'La pipeline deve avere almeno due fasi.',
      stage_not_empty: 'Questa fase contiene ancora trattative. Spostale prima.',
      body_too_large: 'Questa modifica è troppo grande per l’invio.',
    },
  },
};
