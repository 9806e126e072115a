import type { Catalog } from '../../messages';

export const settings: Catalog['settings'] = {
  sections: { display: 'Visualizzazione', data: 'I tuoi dati' },
  language: { title: 'Lingua', device: 'Lingua del dispositivo' },
  appearance: { title: 'Aspetto', system: 'Auto', light: 'Chiaro', dark: 'Scuro' },
  units: { title: 'Distanze', km: 'Chilometri', mi: 'Miglia' },
  deleted: {
    title: 'Eliminati di recente',
    subtitle: 'Conservati per 30 giorni, poi cancellati',
    contact: 'Con tutte le trattative e le attività',
    route: 'Percorso',
    remainingDays: { one: 'Ancora %{count} giorno', other: 'Ancora %{count} giorni' },
    restore: 'Ripristina',
    restored: 'Elemento ripristinato',
    emptyTitle: 'Niente da ripristinare',
    emptyMessage:
      'I contatti, le trattative, le attività e i percorsi che elimini restano qui per 30 giorni.',
  },
  about: {
    title: 'Informazioni e privacy',
    version: 'Versione %{version}',
    dataFlowsTitle: 'Cosa esce da questo dispositivo',
    addresses: {
      title: 'Indirizzi',
      description:
        'Inviati senza nomi al tuo server Pinroute per posizionare i segnaposto. Il server non li conserva.',
    },
    routes: {
      title: 'Tappe dei percorsi',
      description:
        'Per pianificare il percorso vengono inviati coordinate e orari, compresa la tua posizione se parti da lì. Non vengono conservati.',
    },
    sync: {
      title: 'Aree di lavoro condivise',
      description:
        'Dopo l’accesso, l’account e le sue aree di lavoro condivise sono salvati sul server. Un’area solo offline resta qui finché non la carichi.',
    },
    map: {
      title: 'Immagini della mappa',
      description:
        'Google Maps carica la zona che stai guardando. Non riceve nessuna delle tue schede.',
    },
    nothingElse: {
      title: 'Nient’altro',
      description:
        'Pinroute non ha statistiche d’uso, rapporti sugli arresti anomali né pubblicità. L’assistente e l’importazione dei file funzionano su questo dispositivo.',
    },
    credits: 'Riconoscimenti',
    openStreetMap: {
      title: '© contributori di OpenStreetMap',
      description:
        'La ricerca degli indirizzi e i percorsi usano i dati di OpenStreetMap con licenza Open Database License.',
    },
  },
};
