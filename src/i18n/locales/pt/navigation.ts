import type { Catalog } from '../../messages';

export const navigation: Catalog['navigation'] = {
  Map: 'Mapa',
  Today: 'Hoje',
  Contacts: 'Contatos',
  Pipeline: 'Funil',
  Routes: 'Rotas',
  Assistant: 'Assistente',
  Settings: 'Ajustes',
  more: 'Mais',
  inspector: 'Detalhes',
};
