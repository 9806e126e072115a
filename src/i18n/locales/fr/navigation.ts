import type { Catalog } from '../../messages';

export const navigation: Catalog['navigation'] = {
  Map: 'Carte',
  Today: 'Aujourd’hui',
  Contacts: 'Contacts',
  Pipeline: 'Pipeline',
  Routes: 'Tournées',
  Assistant: 'Assistant',
  Settings: 'Réglages',
  more: 'Plus',
  inspector: 'Détails',
};
