import type { Catalog } from '../../messages';

export const map: Catalog['map'] = {
  search: 'Buscar contatos e negócios',
  cluster: { one: 'Grupo de %{count} marcador', other: 'Grupo de %{count} marcadores' },
  selectedPin: 'Seleção: %{name}',
  atThisPosition: {
    contacts: { one: '%{count} contato aqui', other: '%{count} contatos aqui' },
    deals: { one: '%{count} negócio aqui', other: '%{count} negócios aqui' },
    empty: 'Não há mais nada aqui',
  },
  resultCount: {
    contacts: { one: '%{count} contato', other: '%{count} contatos' },
    deals: { one: '%{count} negócio aberto', other: '%{count} negócios abertos' },
  },
  layers: {
    title: 'Camadas',
    contacts: 'Contatos',
    deals: 'Negócios',
    noDeals: 'Nenhum negócio aberto no mapa',
    showContacts: 'Ver contatos',
    showAllPins: 'Mostrar todos os marcadores',
  },
  legend: { title: 'Cores dos marcadores', noDeal: 'Sem negócio' },
  nearby: {
    title: 'Por perto',
    user: 'Minha localização',
    mapCenter: 'Centro do mapa',
    radius: 'Até %{distance}',
    filteredCount: {
      one: '%{count} contato corresponde aos filtros',
      other: '%{count} contatos correspondem aos filtros',
    },
    empty: 'Nenhum contato nesta área',
    widen: 'Buscar em um raio de %{distance}',
    addToRoute: 'Adicionar %{name} à rota',
    removeFromRoute: 'Remover %{name} da rota',
  },
  lasso: {
    start: 'Laço',
    hint: 'Contorne os marcadores',
    selectAll: 'Todos visíveis',
    noPins: 'Não há marcadores nessa área.',
  },
  filters: {
    title: 'Filtros',
    clear: 'Limpar filtros',
    noResults: 'Nenhum marcador corresponde aos filtros',
    tagIds: 'Etiquetas',
    stageIds: 'Etapas',
    ownerIds: 'Responsável',
    openFollowUp: 'Follow-up pendente',
    withCount: '%{label} · %{count}',
    showResults: { one: 'Ver %{count} resultado', other: 'Ver %{count} resultados' },
    value: {
      label: 'Valor',
      title: 'Valor do negócio',
      min: 'Mínimo',
      max: 'Máximo',
      noLimit: 'Sem limite',
      apply: 'Aplicar',
      atLeast: '%{min} ou mais',
      atMost: 'Até %{max}',
      between: '%{min} – %{max}',
      invalidAmount: 'Digite um valor como %{example}.',
      maxBelowMin: 'O máximo é menor que o mínimo.',
    },
  },
  unplaced: {
    button: 'Fora do mapa · %{count}',
    title: 'Fora do mapa',
    subtitle: { one: '%{count} contato sem marcador', other: '%{count} contatos sem marcador' },
    empty: 'Todos os contatos estão no mapa',
  },
  placement: {
    pin: 'Nova posição',
    hint: 'Toque no mapa ou arraste o marcador',
    keep: 'Salvar',
    saved: 'Marcador salvo',
  },
  location: {
    locateMe: 'Mostrar minha localização',
    deniedTitle: 'O acesso à localização está desativado',
    deniedMessage:
      'Permita o acesso nos ajustes para ver onde você está e a que distância ficam seus contatos.',
    unavailable:
      'Sua localização está indisponível. Verifique se os serviços de localização estão ativados.',
  },
};
