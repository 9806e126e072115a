import type { Catalog } from '../../messages';

export const pipeline: Catalog['pipeline'] = {
  search: 'Buscar negócios',
  closeSearch: 'Fechar busca',
  idle: { one: 'Parado há %{count} dia', other: 'Parado há %{count} dias' },
  noFollowUp: 'Sem follow-up',
  emptyStage: 'Nenhum negócio nesta etapa',
  totals: {
    open: { one: 'Em aberto · %{count} negócio', other: 'Em aberto · %{count} negócios' },
    won: { one: 'Ganho · %{count} negócio', other: 'Ganho · %{count} negócios' },
    lost: { one: 'Perdido · %{count} negócio', other: 'Perdido · %{count} negócios' },
  },
  weightedValue: 'Valor ponderado',
  thisMonth: { won: 'Ganho neste mês', lost: 'Perdido neste mês' },
  empty: {
    open: {
      title: 'Nenhum negócio ainda',
      message: 'Adicione um negócio para acompanhá-lo da primeira ligação ao fechamento.',
    },
    won: {
      title: 'Nenhum negócio ganho ainda',
      message: 'Os negócios que você marcar como ganhos aparecem aqui.',
    },
    lost: {
      title: 'Nenhum negócio perdido',
      message: 'Os negócios que você marcar como perdidos aparecem aqui.',
    },
  },
  importDeals: 'Importar negócios',
  noOpenDeals: 'Nenhum negócio aberto',
};
