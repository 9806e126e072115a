import type { Catalog } from '../../messages';

export const backup: Catalog['backup'] = {
  createTitle: 'Arbeitsbereich sichern',
  createSubtitle: 'Alles in einer Datei speichern',
  createFailed:
    'Das Backup wurde nicht gespeichert. Prüfen Sie den freien Speicher auf diesem Gerät und versuchen Sie es erneut.',
  restoreTitle: 'Backup wiederherstellen',
  restoreSubtitle: 'Öffnet einen neuen Arbeitsbereich und überschreibt nichts',
  restoredName: '%{name} (wiederhergestellt)',
  restored: 'Backup wiederhergestellt',
  errors: {
    not_a_backup: 'Diese Datei ist kein Pinroute-Backup.',
    newer_version:
      'Dieses Backup stammt aus einer neueren Version von Pinroute. Aktualisieren Sie zuerst die App.',
    damaged: 'Dieses Backup ist unvollständig oder beschädigt. Es wurde nichts wiederhergestellt.',
    unexpected:
      'Es wurde nichts wiederhergestellt. Prüfen Sie den freien Speicher auf diesem Gerät und versuchen Sie es erneut.',
  },
};
