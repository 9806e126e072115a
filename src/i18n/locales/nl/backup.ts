import type { Catalog } from '../../messages';

export const backup: Catalog['backup'] = {
  createTitle: 'Back-up van werkruimte maken',
  createSubtitle: 'Alles opslaan in één bestand',
  createFailed:
    'De back-up is niet opgeslagen. Controleer de vrije opslag op dit apparaat en probeer het opnieuw.',
  restoreTitle: 'Back-up herstellen',
  restoreSubtitle: 'Opent als nieuwe werkruimte en overschrijft niets',
  restoredName: '%{name} (hersteld)',
  restored: 'Back-up hersteld',
  errors: {
    not_a_backup: 'Dit bestand is geen Pinroute-back-up.',
    newer_version:
      'Deze back-up is gemaakt met een nieuwere versie van Pinroute. Werk eerst de app bij.',
    damaged: 'Deze back-up is onvolledig of beschadigd. Er is niets hersteld.',
    unexpected:
      'Er is niets hersteld. Controleer de vrije opslag op dit apparaat en probeer het opnieuw.',
  },
};
