import type { Catalog } from '../../messages';

export const settings: Catalog['settings'] = {
  sections: { display: 'Pantalla', data: 'Tus datos' },
  language: { title: 'Idioma', device: 'Idioma del dispositivo' },
  appearance: { title: 'Aspecto', system: 'Auto', light: 'Claro', dark: 'Oscuro' },
  units: { title: 'Distancias', km: 'Kilómetros', mi: 'Millas' },
  deleted: {
    title: 'Eliminados recientemente',
    subtitle: 'Se guardan 30 días y luego se borran',
    contact: 'Con todas sus oportunidades y actividades',
    route: 'Ruta',
    remainingDays: { one: 'Queda %{count} día', other: 'Quedan %{count} días' },
    restore: 'Restaurar',
    restored: 'Elemento restaurado',
    emptyTitle: 'No hay nada que restaurar',
    emptyMessage:
      'Los contactos, oportunidades, actividades y rutas que elimines se guardan aquí 30 días.',
  },
  about: {
    title: 'Información y privacidad',
    version: 'Versión %{version}',
    dataFlowsTitle: 'Qué sale de este dispositivo',
    addresses: {
      title: 'Direcciones',
      description:
        'Se envían sin nombres a tu servidor de Pinroute para colocar los marcadores. El servidor no las guarda.',
    },
    routes: {
      title: 'Paradas de las rutas',
      description:
        'Para planificar la ruta se envían coordenadas y horas, incluida tu ubicación si la ruta sale de ella. No se guardan.',
    },
    sync: {
      title: 'Espacios de trabajo compartidos',
      description:
        'Al iniciar sesión, tu cuenta y sus espacios de trabajo compartidos se guardan en el servidor. Un espacio sin conexión se queda aquí hasta que lo subas.',
    },
    map: {
      title: 'Imágenes del mapa',
      description:
        'Google Maps carga la zona que estás viendo. No recibe ninguno de tus registros.',
    },
    nothingElse: {
      title: 'Nada más',
      description:
        'Pinroute no tiene analíticas, informes de fallos ni anuncios. El asistente y la importación de archivos funcionan en este dispositivo.',
    },
    credits: 'Créditos',
    openStreetMap: {
      title: '© colaboradores de OpenStreetMap',
      description:
        'La búsqueda de direcciones y las rutas usan datos de OpenStreetMap bajo la Open Database License.',
    },
  },
};
