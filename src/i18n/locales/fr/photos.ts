import type { Catalog } from '../../messages';

export const photos: Catalog['photos'] = {
  title: 'Photos',
  takePhoto: 'Prendre une photo',
  choosePhotos: 'Choisir des photos',
  cameraDenied:
    'Pinroute n’a pas accès à l’appareil photo. Autorisez-le dans les réglages de l’appareil, ou choisissez des photos existantes.',
  cameraFailed: 'Impossible d’ouvrir l’appareil photo.',
  libraryFailed: 'Impossible d’ouvrir vos photos. Réessayez.',
  addFailed: {
    one: 'Impossible d’ajouter %{count} photo.',
    other: 'Impossible d’ajouter %{count} photos.',
  },
  limitReached: 'Une activité peut contenir jusqu’à %{max} photos.',
  position: 'Photo %{number} sur %{total}',
  positionWithStatus: 'Photo %{number} sur %{total} : %{status}',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  zoom: 'Agrandir ou réduire',
  delete: 'Supprimer la photo',
  deleted: 'Photo supprimée',
  status: {
    waiting: {
      title: 'En attente d’envoi',
      message:
        'Elle est enregistrée sur cet appareil. Votre équipe la verra dès qu’elle sera envoyée.',
    },
    failed: {
      title: 'Échec de l’envoi',
      message: 'Le serveur a refusé cette photo. Elle reste enregistrée sur cet appareil.',
    },
    notUploaded: {
      title: 'Pas encore envoyée',
      message: 'Elle s’affichera ici quand l’appareil qui l’a ajoutée sera de nouveau en ligne.',
    },
    notDownloaded: {
      title: 'Pas encore téléchargée',
      message: 'Elle sera téléchargée quand cet appareil sera en ligne et aura assez de stockage.',
    },
    missing: {
      title: 'Absente de la sauvegarde',
      message: 'Cette photo n’était pas téléchargée au moment de la sauvegarde.',
    },
  },
};
