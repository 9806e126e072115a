import type { Catalog } from '../../messages';

export const duplicates: Catalog['duplicates'] = {
  title: 'Duplicados',
  rowTitle: 'Buscar duplicados',
  rowSubtitle: 'Revisa y fusiona los contactos repetidos',
  count: { one: '%{count} posible duplicado', other: '%{count} posibles duplicados' },
  emptyTitle: 'No se han encontrado duplicados',
  emptyMessage: 'Los contactos se comparan por correo, teléfono, nombre, empresa y dirección.',
  reasons: {
    email: 'Mismo correo',
    phone: 'Mismo teléfono',
    company: 'Mismo nombre y empresa',
    address: 'Mismo nombre y dirección',
    name: 'Mismo nombre',
  },
  review: 'Revisar',
  dismiss: 'Conservar ambos',
  dismissed: 'Se conservan ambos contactos',
  merge: {
    title: 'Fusionar contactos',
    conflict: 'Estos datos no coinciden. Elige cuáles conservar.',
    name: 'Nombre',
    result: 'Tras la fusión',
    records: 'Se conservan las oportunidades, actividades, etiquetas y paradas de ambos contactos.',
    teammateRoutes: {
      one: '%{count} ruta de un compañero pierde esta parada, porque solo puedes modificar tus propias rutas.',
      other:
        '%{count} rutas de compañeros pierden esta parada, porque solo puedes modificar tus propias rutas.',
    },
    confirm: 'Fusionar',
    done: 'Contactos fusionados',
    notFound: 'Uno de estos contactos se ha eliminado',
  },
};
