import type { Catalog } from '../../messages';

export const photos: Catalog['photos'] = {
  title: 'Foto',
  takePhoto: 'Scatta foto',
  choosePhotos: 'Scegli foto',
  cameraDenied:
    'Pinroute non può usare la fotocamera. Consentilo nelle impostazioni del dispositivo o scegli foto che hai già.',
  cameraFailed: 'Impossibile aprire la fotocamera.',
  libraryFailed: 'Impossibile aprire le tue foto. Riprova.',
  addFailed: {
    one: 'Impossibile aggiungere %{count} foto.',
    other: 'Impossibile aggiungere %{count} foto.',
  },
  limitReached: 'Un’attività può avere fino a %{max} foto.',
  position: 'Foto %{number} di %{total}',
  positionWithStatus: 'Foto %{number} di %{total}: %{status}',
  previous: 'Foto precedente',
  next: 'Foto successiva',
  zoom: 'Ingrandisci o riduci',
  delete: 'Elimina foto',
  deleted: 'Foto eliminata',
  status: {
    waiting: {
      title: 'In attesa di caricamento',
      message: 'È salvata su questo dispositivo. Il team la vedrà appena sarà caricata.',
    },
    failed: {
      title: 'Caricamento non riuscito',
      message: 'Il server ha rifiutato questa foto. Resta salvata su questo dispositivo.',
    },
    notUploaded: {
      title: 'Non ancora caricata',
      message: 'Comparirà qui quando il dispositivo che l’ha aggiunta tornerà online.',
    },
    notDownloaded: {
      title: 'Non ancora scaricata',
      message: 'Verrà scaricata quando questo dispositivo sarà online e avrà spazio sufficiente.',
    },
    missing: {
      title: 'Non inclusa nel backup',
      message: 'Questa foto non era stata scaricata al momento del backup.',
    },
  },
};
