import type { Catalog } from '../../messages';

export const backup: Catalog['backup'] = {
  createTitle: 'Crear copia de seguridad',
  createSubtitle: 'Guarda todo el espacio de trabajo en un archivo',
  createFailed:
    'La copia de seguridad no se ha guardado. Comprueba el almacenamiento libre del dispositivo e inténtalo de nuevo.',
  restoreTitle: 'Restaurar copia de seguridad',
  restoreSubtitle: 'Se abre como un espacio de trabajo nuevo, sin sobrescribir nada',
  restoredName: '%{name} (restaurado)',
  restored: 'Copia de seguridad restaurada',
  errors: {
    not_a_backup: 'Este archivo no es una copia de seguridad de Pinroute.',
    newer_version:
      'Esta copia se creó con una versión más reciente de Pinroute. Actualiza primero la app.',
    damaged: 'Esta copia está incompleta o dañada. No se ha restaurado nada.',
    unexpected:
      'No se ha restaurado nada. Comprueba el almacenamiento libre del dispositivo e inténtalo de nuevo.',
  },
};
