import type { Catalog } from '../../messages';

export const backup: Catalog['backup'] = {
  createTitle: 'Sauvegarder cet espace de travail',
  createSubtitle: 'Tout enregistrer dans un seul fichier',
  createFailed:
    'La sauvegarde n’a pas été enregistrée. Vérifiez le stockage disponible sur cet appareil et réessayez.',
  restoreTitle: 'Restaurer une sauvegarde',
  restoreSubtitle: 'Ouvre un nouvel espace de travail sans rien écraser',
  restoredName: '%{name} (restauré)',
  restored: 'Sauvegarde restaurée',
  errors: {
    not_a_backup: 'Ce fichier n’est pas une sauvegarde Pinroute.',
    newer_version:
      'Cette sauvegarde provient d’une version plus récente de Pinroute. Mettez d’abord l’app à jour.',
    damaged: 'Cette sauvegarde est incomplète ou endommagée. Rien n’a été restauré.',
    unexpected:
      'Rien n’a été restauré. Vérifiez le stockage disponible sur cet appareil et réessayez.',
  },
};
