import type { Catalog } from '../../messages';

export const navigation: Catalog['navigation'] = {
  Map: 'Kaart',
  Today: 'Vandaag',
  Contacts: 'Contacten',
  Pipeline: 'Pipeline',
  Routes: 'Routes',
  Assistant: 'Assistent',
  Settings: 'Instellingen',
  more: 'Meer',
  inspector: 'Details',
};
