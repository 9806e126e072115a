import type { Catalog } from '../../messages';

export const duplicates: Catalog['duplicates'] = {
  title: 'Duplicados',
  rowTitle: 'Buscar duplicados',
  rowSubtitle: 'Revise e mescle contatos repetidos',
  count: { one: '%{count} possível duplicado', other: '%{count} possíveis duplicados' },
  emptyTitle: 'Nenhum duplicado encontrado',
  emptyMessage: 'Os contatos são comparados por e-mail, telefone, nome, empresa e endereço.',
  reasons: {
    email: 'Mesmo e-mail',
    phone: 'Mesmo telefone',
    company: 'Mesmo nome e empresa',
    address: 'Mesmo nome e endereço',
    name: 'Mesmo nome',
  },
  review: 'Revisar',
  dismiss: 'Manter os dois',
  dismissed: 'Os dois contatos foram mantidos',
  merge: {
    title: 'Mesclar contatos',
    conflict: 'Estes dados são diferentes. Escolha quais manter.',
    name: 'Nome',
    result: 'Depois de mesclar',
    records: 'Os negócios, atividades, etiquetas e paradas dos dois contatos são mantidos.',
    teammateRoutes: {
      one: '%{count} rota de um colega perde esta parada, porque você só pode alterar suas próprias rotas.',
      other:
        '%{count} rotas de colegas perdem esta parada, porque você só pode alterar suas próprias rotas.',
    },
    confirm: 'Mesclar',
    done: 'Contatos mesclados',
    notFound: 'Um destes contatos foi excluído',
  },
};
