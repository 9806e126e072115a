import type { Catalog } from '../../messages';

export const account: Catalog['account'] = {
  title: 'Account',
  signedOut: {
    title: 'Accedi o crea un account',
    subtitle: 'Condividi con il team e sincronizza i dispositivi',
  },
  offline: 'Sei offline. Serve una connessione.',
  changesOffline: 'Sei offline. Per modificare l’account serve una connessione.',
  editName: 'Cambia nome',
  nameHint: 'Il team lo vede nelle tue schede e attività.',
  nameSaved: 'Nome salvato',
  password: {
    action: 'Cambia password',
    explanation: 'Sugli altri dispositivi dovrai accedere di nuovo.',
    changed: 'Password cambiata',
  },
  signOut: {
    action: 'Esci',
    title: 'Vuoi uscire?',
    message:
      'Le aree di lavoro condivise resteranno nascoste su questo dispositivo fino al prossimo accesso.',
    unsentTitle: 'Uscire con modifiche non inviate?',
    unsentMessage: {
      one: '%{count} modifica non ha ancora raggiunto il team. Resta su questo dispositivo e sarà inviata solo quando accederai di nuovo da qui.',
      other:
        '%{count} modifiche non hanno ancora raggiunto il team. Restano su questo dispositivo e saranno inviate solo quando accederai di nuovo da qui.',
    },
  },
  deletion: {
    action: 'Elimina account',
    warning:
      'Il tuo account e tutte le aree di lavoro di cui sei l’unico membro saranno eliminati definitivamente.',
    explanation:
      'Nelle altre aree di lavoro le tue schede passano al proprietario. Le aree presenti solo su questo dispositivo restano.',
    done: 'Account eliminato',
  },
};
