import type { Catalog } from '../../messages';

export const navigation: Catalog['navigation'] = {
  Map: 'Karte',
  Today: 'Heute',
  Contacts: 'Kontakte',
  Pipeline: 'Pipeline',
  Routes: 'Routen',
  Assistant: 'Assistent',
  Settings: 'Einstellungen',
  more: 'Mehr',
  inspector: 'Details',
};
