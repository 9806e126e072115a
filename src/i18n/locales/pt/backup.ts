import type { Catalog } from '../../messages';

export const backup: Catalog['backup'] = {
  createTitle: 'Fazer backup do espaço de trabalho',
  createSubtitle: 'Salve tudo em um só arquivo',
  createFailed:
    'O backup não foi salvo. Verifique o armazenamento livre do dispositivo e tente de novo.',
  restoreTitle: 'Restaurar um backup',
  restoreSubtitle: 'Abre como um novo espaço de trabalho, sem substituir nada',
  restoredName: '%{name} (restaurado)',
  restored: 'Backup restaurado',
  errors: {
    not_a_backup: 'Este arquivo não é um backup do Pinroute.',
    newer_version:
      'Este backup foi feito em uma versão mais recente do Pinroute. Atualize o app primeiro.',
    damaged: 'Este backup está incompleto ou danificado. Nada foi restaurado.',
    unexpected:
      'Nada foi restaurado. Verifique o armazenamento livre do dispositivo e tente de novo.',
  },
};
