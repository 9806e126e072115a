import type { Catalog } from '../../messages';

export const settings: Catalog['settings'] = {
  sections: { display: 'Exibição', data: 'Seus dados' },
  language: { title: 'Idioma', device: 'Idioma do dispositivo' },
  appearance: { title: 'Aparência', system: 'Auto', light: 'Clara', dark: 'Escura' },
  units: { title: 'Distâncias', km: 'Quilômetros', mi: 'Milhas' },
  deleted: {
    title: 'Excluídos recentemente',
    subtitle: 'Mantidos por 30 dias e depois apagados',
    contact: 'Com todos os negócios e atividades',
    route: 'Rota',
    remainingDays: { one: 'Resta %{count} dia', other: 'Restam %{count} dias' },
    restore: 'Restaurar',
    restored: 'Item restaurado',
    emptyTitle: 'Nada para restaurar',
    emptyMessage:
      'Os contatos, negócios, atividades e rotas que você excluir ficam aqui por 30 dias.',
  },
  about: {
    title: 'Sobre e privacidade',
    version: 'Versão %{version}',
    dataFlowsTitle: 'O que sai deste dispositivo',
    addresses: {
      title: 'Endereços',
      description:
        'Enviados sem nomes ao seu servidor do Pinroute para posicionar os marcadores. Ele não os guarda.',
    },
    routes: {
      title: 'Paradas das rotas',
      description:
        'Coordenadas e horários são enviados para planejar a rota, incluindo sua localização se ela for o ponto de partida. Eles não são guardados.',
    },
    sync: {
      title: 'Espaços de trabalho compartilhados',
      description:
        'Depois que você entra, sua conta e os espaços de trabalho compartilhados ficam no servidor. Um espaço só offline fica aqui até você enviá-lo.',
    },
    map: {
      title: 'Imagens do mapa',
      description:
        'O Google Maps carrega a área que você está vendo. Ele não recebe nenhum dos seus registros.',
    },
    nothingElse: {
      title: 'Nada mais',
      description:
        'O Pinroute não tem análise de uso, relatórios de falhas nem anúncios. O assistente e a importação de arquivos funcionam neste dispositivo.',
    },
    credits: 'Créditos',
    openStreetMap: {
      title: '© colaboradores do OpenStreetMap',
      description:
        'A busca de endereços e as rotas usam dados do OpenStreetMap sob a Open Database License.',
    },
  },
};
