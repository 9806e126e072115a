import type { Catalog } from '../../messages';

export const sync: Catalog['sync'] = {
  title: 'Sincronización',
  syncNow: 'Sincronizar ahora',
  statusLabel: 'Sincronización: %{status}',
  status: {
    local: 'En este dispositivo',
    synced: 'Sincronizado',
    syncing: 'Sincronizando',
    offline: 'Sin conexión',
    attention: 'Requiere atención',
  },
  unsentCount: { one: '%{count} sin enviar', other: '%{count} sin enviar' },
  lastSynced: 'Última sincronización',
  never: 'Nunca',
  waitingChanges: 'Cambios pendientes de envío',
  states: {
    local: {
      title: 'Solo en este dispositivo',
      message: 'Este espacio de trabajo no se sincronizará hasta que lo subas a tu cuenta.',
    },
    synced: {
      title: 'Todo está al día',
      message: 'Tu equipo ve tus cambios en cuanto los guardas.',
    },
    syncing: {
      title: 'Sincronizando con tu equipo',
      message: 'Mientras tanto, puedes seguir trabajando.',
    },
    uploading: {
      title: 'Subiendo tu espacio de trabajo',
      message: 'Puedes seguir trabajando. Si la subida se interrumpe, continuará donde se quedó.',
    },
    rejected: {
      title: 'Algunos cambios se han rechazado',
      message:
        'Se conservan abajo hasta que los reenvíes o los descartes. Todo lo demás se sincroniza con normalidad.',
    },
    offline: {
      title: 'Estás sin conexión',
      message:
        'Tus cambios están guardados en este dispositivo y se enviarán cuando vuelvas a tener conexión.',
    },
    unreachable: {
      title: 'No se puede conectar con el servidor',
      message:
        'Tus cambios están guardados en este dispositivo. Pinroute lo reintenta cada minuto.',
    },
    signInRequired: {
      title: 'Vuelve a iniciar sesión para sincronizar',
      message:
        'Tu sesión ha terminado. Tus cambios están a salvo en este dispositivo hasta que inicies sesión.',
    },
    noAccess: {
      title: 'Este espacio de trabajo no está disponible',
      message:
        'No figuras en el servidor como miembro. Tus datos están a salvo en este dispositivo. Pide otra invitación al propietario.',
    },
    storage: {
      title: 'No se han podido guardar las novedades',
      message:
        'Libera almacenamiento en este dispositivo e inténtalo de nuevo. No se ha perdido ninguno de tus cambios.',
    },
  },
  signIn: 'Iniciar sesión',
  view: 'Ver',
  later: 'Más tarde',
  uploadComplete: 'Tu espacio de trabajo se ha subido.',
  wiped: 'Ya no tienes acceso a «%{name}», así que se ha quitado de este dispositivo.',
  firstPull: {
    title: 'Preparando «%{name}»',
    message:
      'Se están descargando los contactos y las oportunidades de tu equipo. Después también funcionarán sin conexión.',
    paused: 'La descarga continuará donde se quedó.',
    progress: 'Progreso de la descarga',
  },
  rejections: {
    title: 'Rechazados',
    notice: {
      one: 'Se ha rechazado %{count} cambio.',
      other: 'Se han rechazado %{count} cambios.',
    },
    open: 'Abrir %{name}',
    retryAll: 'Reintentar todo',
    discard: 'Descartar',
    discardAll: 'Descartar todo',
    discardTitle: { one: '¿Descartar este cambio?', other: '¿Descartar %{count} cambios?' },
    discardMessage: 'Lo que has escrito solo existe en este dispositivo y no se podrá recuperar.',
    actions: {
      create: 'Creación',
      edit: 'Edición',
      delete: 'Eliminación',
      restore: 'Restauración',
    },
    entities: {
      contact: 'Contacto',
      deal: 'Oportunidad',
      stage: 'Etapa',
      activity: 'Actividad',
      tag: 'Etiqueta',
      route: 'Ruta',
      photo: 'Foto',
    },
    fields: {
      firstName: 'Nombre',
      lastName: 'Apellidos',
      company: 'Empresa',
      address: 'Dirección',
      phones: 'Teléfono',
      emails: 'Correo',
      title: 'Título',
      value: 'Valor',
      probability: 'Probabilidad',
      expectedClose: 'Cierre previsto',
      lostReason: 'Motivo de pérdida',
      name: 'Nombre',
      defaultProbability: 'Probabilidad',
      note: 'Nota',
      followUpDue: 'Seguimiento',
      date: 'Fecha',
    },
    unknownReason: 'El servidor ha rechazado este cambio.',
    reasons: {
      invalid_payload: 'Uno de los valores no está permitido. Abre el registro para corregirlo.',
      invalid_reference: 'Pertenece a un registro que no ha llegado al servidor.',
      record_not_found:
        'Este registro no ha llegado al servidor. Reinténtalo para enviarlo completo.',
      record_purged: 'Este registro o su contacto se ha eliminado definitivamente.',
      owner_required: 'Solo el propietario del espacio de trabajo puede cambiar las etapas.',
      route_owner_required: 'Solo su responsable puede modificar esta ruta.',
      too_many_stages: 'El embudo ya tiene el número máximo de etapas.',
      too_few_stages: 'El embudo necesita al menos dos etapas.',
      stage_not_empty: 'Esta etapa aún tiene oportunidades. Muévelas antes.',
      body_too_large: 'Este cambio es demasiado grande para enviarlo.',
    },
  },
};
