import type { Catalog } from '../../messages';

export const workspaces: Catalog['workspaces'] = {
  section: 'Area di lavoro',
  title: 'Aree di lavoro',
  switch: 'Cambia area di lavoro',
  summary: {
    solo: 'Solo su questo dispositivo',
    owner: { one: 'Proprietario · %{count} membro', other: 'Proprietario · %{count} membri' },
    member: { one: 'Membro · team di %{count}', other: 'Membro · team di %{count}' },
    unsent: { one: '%{count} da inviare', other: '%{count} da inviare' },
  },
  chooser: {
    title: 'Scegli un’area di lavoro',
    firstTitle: 'Per iniziare',
    explanation:
      'Un’area di lavoro contiene i contatti, le trattative e i percorsi che condividi con il team.',
    yours: 'Le tue aree di lavoro',
    add: 'Aggiungi area di lavoro',
    offline:
      'Sei offline. Puoi aprire le aree di lavoro di questo dispositivo, ma non aggiungerne.',
  },
  fields: {
    name: 'Nome dell’area di lavoro',
    currency: 'Valuta predefinita',
    currencyHint: 'Per le nuove trattative',
    setByOwner: 'Impostata dal proprietario',
  },
  create: {
    action: 'Crea un’area di lavoro',
    hint: 'Parti da zero e invita il team',
    submit: 'Crea',
  },
  join: {
    action: 'Unisciti a un team',
    hint: 'Usa il codice dell’e-mail di invito',
    explanation: 'Entrerai come %{email}. Il team vedrà il tuo nome e il tuo indirizzo e-mail.',
    code: 'Codice di invito',
    submit: 'Unisciti',
    done: 'Ora fai parte di “%{workspace}”',
  },
  upload: {
    action: 'Carica “%{workspace}”',
    hint: 'Sincronizzala tra i dispositivi e invita il team',
    title: 'Caricare “%{workspace}”?',
    message:
      'Contatti, trattative, attività e percorsi saranno salvati sul server e apparterranno a %{email}. Da quel momento dovrai accedere per aprire l’area di lavoro.',
    confirm: 'Carica',
  },
  settings: {
    title: 'Gestisci area di lavoro',
    hint: 'Nome e team',
    general: 'Generali',
    name: 'Nome',
    rename: 'Rinomina area di lavoro',
    saved: 'Area di lavoro salvata',
    team: 'Team',
    offline: 'Sei offline. Per modificare l’area di lavoro e il team serve una connessione.',
  },
  members: {
    title: 'Membri',
    owner: 'Proprietario',
    actions: 'Azioni per %{name}',
    remove: 'Rimuovi dall’area di lavoro',
    removeTitle: 'Rimuovere %{name}?',
    removeWarning:
      'Perderà subito l’accesso. L’area di lavoro sarà cancellata dai suoi dispositivi, insieme alle modifiche non inviate.',
    reassignTo: 'Passa le sue schede a',
    removed: '%{name} non fa più parte del team',
  },
  transfer: {
    action: 'Cedi la proprietà',
    title: 'Cedere la proprietà a %{name}?',
    message: 'Resterai membro, ma non potrai più modificare le fasi, il team o le impostazioni.',
    done: 'L’area di lavoro ora è di %{name}',
  },
  invites: {
    title: 'Inviti',
    add: 'Invita un collega',
    explanation:
      'Riceverà un’e-mail con un link e un codice monouso valido 7 giorni. I membri possono vedere e modificare tutte le schede.',
    submit: 'Invia invito',
    sent: 'Invito inviato a %{email}',
    resend: 'Invia di nuovo',
    revoke: 'Revoca invito',
    revoked: 'Invito a %{email} revocato',
    status: {
      open: 'Invito inviato · scadenza: %{date}',
      expired: 'Scaduto · invialo di nuovo',
      undelivered: 'Non recapitato · controlla l’indirizzo',
    },
  },
  leave: {
    action: 'Lascia l’area di lavoro',
    title: 'Lasciare “%{workspace}”?',
    message:
      'Le tue schede passano al proprietario e l’area di lavoro viene cancellata dai tuoi dispositivi. Per rientrare servirà un nuovo invito.',
    unsentMessage: {
      one: '%{count} modifica non inviata andrà persa. Le tue schede passano al proprietario e l’area di lavoro viene cancellata dai tuoi dispositivi.',
      other:
        '%{count} modifiche non inviate andranno perse. Le tue schede passano al proprietario e l’area di lavoro viene cancellata dai tuoi dispositivi.',
    },
    confirm: 'Lascia',
    done: 'Hai lasciato “%{workspace}”',
  },
  deletion: {
    action: 'Elimina area di lavoro',
    warning:
      'Tutti i contatti, le trattative, le attività e i percorsi saranno eliminati per ogni membro. L’operazione è irreversibile.',
    soloWarning:
      'Tutti i contatti, le trattative, le attività e i percorsi saranno eliminati. Esistono solo su questo dispositivo, quindi l’operazione è irreversibile.',
    nameHint: 'Scrivi “%{workspace}” per confermare.',
    done: 'L’area “%{workspace}” è stata eliminata',
  },
};
