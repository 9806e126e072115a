import type { Catalog } from '../../messages';

export const backup: Catalog['backup'] = {
  createTitle: 'Backup dell’area di lavoro',
  createSubtitle: 'Salva tutto in un solo file',
  createFailed:
    'Il backup non è stato salvato. Controlla lo spazio libero sul dispositivo e riprova.',
  restoreTitle: 'Ripristina un backup',
  restoreSubtitle: 'Si apre come nuova area di lavoro, senza sovrascrivere nulla',
  restoredName: '%{name} (ripristino)',
  restored: 'Backup ripristinato',
  errors: {
    not_a_backup: 'Questo file non è un backup di Pinroute.',
    newer_version:
      'Questo backup è stato creato con una versione più recente di Pinroute. Aggiorna prima l’app.',
    damaged: 'Questo backup è incompleto o danneggiato. Non è stato ripristinato nulla.',
    unexpected:
      'Non è stato ripristinato nulla. Controlla lo spazio libero sul dispositivo e riprova.',
  },
};
