import type { Catalog } from '../../messages';

export const navigation: Catalog['navigation'] = {
  Map: 'Mappa',
  Today: 'Oggi',
  Contacts: 'Contatti',
  Pipeline: 'Pipeline',
  Routes: 'Percorsi',
  Assistant: 'Assistente',
  Settings: 'Impostazioni',
  more: 'Altro',
  inspector: 'Dettagli',
};
