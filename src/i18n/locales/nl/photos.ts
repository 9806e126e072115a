import type { Catalog } from '../../messages';

export const photos: Catalog['photos'] = {
  title: 'Foto’s',
  takePhoto: 'Foto maken',
  choosePhotos: 'Foto’s kiezen',
  cameraDenied:
    'Pinroute mag de camera niet gebruiken. Sta dit toe in de instellingen van je apparaat of kies foto’s die je al hebt.',
  cameraFailed: 'De camera kon niet worden geopend.',
  libraryFailed: 'Je foto’s konden niet worden geopend. Probeer het opnieuw.',
  addFailed: {
    one: '%{count} foto kon niet worden toegevoegd.',
    other: '%{count} foto’s konden niet worden toegevoegd.',
  },
  limitReached: 'Een activiteit kan maximaal %{max} foto’s hebben.',
  position: 'Foto %{number} van %{total}',
  positionWithStatus: 'Foto %{number} van %{total}: %{status}',
  previous: 'Vorige foto',
  next: 'Volgende foto',
  zoom: 'In- of uitzoomen',
  delete: 'Foto verwijderen',
  deleted: 'Foto verwijderd',
  status: {
    waiting: {
      title: 'Wacht op upload',
      message: 'De foto staat op dit apparaat. Je team ziet hem zodra hij is geüpload.',
    },
    failed: {
      title: 'Upload mislukt',
      message: 'De server heeft deze foto geweigerd. Hij staat nog op dit apparaat.',
    },
    notUploaded: {
      title: 'Nog niet geüpload',
      message:
        'De foto verschijnt hier zodra het apparaat waarop hij is toegevoegd weer online is.',
    },
    notDownloaded: {
      title: 'Nog niet gedownload',
      message:
        'De foto wordt gedownload zodra dit apparaat online is en genoeg vrije opslag heeft.',
    },
    missing: {
      title: 'Niet in de back-up',
      message: 'Deze foto was nog niet gedownload toen de back-up werd gemaakt.',
    },
  },
};
