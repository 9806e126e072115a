import type { Catalog } from '../../messages';

export const photos: Catalog['photos'] = {
  title: 'Fotos',
  takePhoto: 'Foto aufnehmen',
  choosePhotos: 'Fotos wählen',
  cameraDenied:
    'Pinroute darf die Kamera nicht verwenden. Erlauben Sie es in den Geräteeinstellungen oder wählen Sie vorhandene Fotos.',
  cameraFailed: 'Die Kamera konnte nicht geöffnet werden.',
  libraryFailed: 'Ihre Fotos konnten nicht geöffnet werden. Versuchen Sie es erneut.',
  addFailed: {
    one: '%{count} Foto konnte nicht hinzugefügt werden.',
    other: '%{count} Fotos konnten nicht hinzugefügt werden.',
  },
  limitReached: 'Eine Aktivität kann bis zu %{max} Fotos haben.',
  position: 'Foto %{number} von %{total}',
  positionWithStatus: 'Foto %{number} von %{total}: %{status}',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  zoom: 'Vergrößern oder verkleinern',
  delete: 'Foto löschen',
  deleted: 'Foto gelöscht',
  status: {
    waiting: {
      title: 'Wartet auf Upload',
      message: 'Es ist auf diesem Gerät gespeichert. Ihr Team sieht es, sobald es hochgeladen ist.',
    },
    failed: {
      title: 'Upload fehlgeschlagen',
      message:
        'Der Server hat dieses Foto abgelehnt. Es ist weiterhin auf diesem Gerät gespeichert.',
    },
    notUploaded: {
      title: 'Noch nicht hochgeladen',
      message: 'Es erscheint hier, sobald das Gerät, von dem es stammt, wieder online ist.',
    },
    notDownloaded: {
      title: 'Noch nicht geladen',
      message: 'Es wird geladen, sobald dieses Gerät online ist und genug freien Speicher hat.',
    },
    missing: {
      title: 'Nicht im Backup',
      message: 'Dieses Foto war noch nicht geladen, als das Backup erstellt wurde.',
    },
  },
};
