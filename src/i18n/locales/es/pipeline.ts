import type { Catalog } from '../../messages';

export const pipeline: Catalog['pipeline'] = {
  search: 'Buscar oportunidades',
  closeSearch: 'Cerrar búsqueda',
  idle: { one: '%{count} día sin actividad', other: '%{count} días sin actividad' },
  noFollowUp: 'Sin seguimiento',
  emptyStage: 'No hay oportunidades en esta etapa',
  totals: {
    open: { one: 'Abierto · %{count} oportunidad', other: 'Abierto · %{count} oportunidades' },
    won: { one: 'Ganado · %{count} oportunidad', other: 'Ganado · %{count} oportunidades' },
    lost: { one: 'Perdido · %{count} oportunidad', other: 'Perdido · %{count} oportunidades' },
  },
  weightedValue: 'Valor ponderado',
  thisMonth: { won: 'Ganado este mes', lost: 'Perdido este mes' },
  empty: {
    open: {
      title: 'Aún no hay oportunidades',
      message: 'Añade una oportunidad para seguirla desde la primera llamada hasta el cierre.',
    },
    won: {
      title: 'Aún no hay oportunidades ganadas',
      message: 'Aquí aparecen las oportunidades que marques como ganadas.',
    },
    lost: {
      title: 'No hay oportunidades perdidas',
      message: 'Aquí aparecen las oportunidades que marques como perdidas.',
    },
  },
  importDeals: 'Importar oportunidades',
  noOpenDeals: 'No hay oportunidades abiertas',
};
