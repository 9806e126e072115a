import type { Catalog } from '../../messages';

export const navigation: Catalog['navigation'] = {
  Map: 'Mapa',
  Today: 'Hoy',
  Contacts: 'Contactos',
  Pipeline: 'Embudo',
  Routes: 'Rutas',
  Assistant: 'Asistente',
  Settings: 'Ajustes',
  more: 'Más',
  inspector: 'Detalles',
};
