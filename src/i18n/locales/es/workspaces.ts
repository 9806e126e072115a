import type { Catalog } from '../../messages';

export const workspaces: Catalog['workspaces'] = {
  section: 'Espacio de trabajo',
  title: 'Espacios de trabajo',
  switch: 'Cambiar de espacio de trabajo',
  summary: {
    solo: 'Solo en este dispositivo',
    owner: { one: 'Propietario · %{count} miembro', other: 'Propietario · %{count} miembros' },
    member: { one: 'Miembro · equipo de %{count}', other: 'Miembro · equipo de %{count}' },
    unsent: { one: '%{count} sin enviar', other: '%{count} sin enviar' },
  },
  chooser: {
    title: 'Elige un espacio de trabajo',
    firstTitle: 'Primeros pasos',
    explanation:
      'Un espacio de trabajo reúne los contactos, oportunidades y rutas que compartes con tu equipo.',
    yours: 'Tus espacios de trabajo',
    add: 'Añadir espacio de trabajo',
    offline:
      'Estás sin conexión. Puedes abrir los espacios de trabajo de este dispositivo, pero no añadir otros.',
  },
  fields: {
    name: 'Nombre del espacio de trabajo',
    currency: 'Moneda predeterminada',
    currencyHint: 'Para oportunidades nuevas',
    setByOwner: 'La define el propietario',
  },
  create: {
    action: 'Crear espacio de trabajo',
    hint: 'Empieza de cero e invita a tu equipo',
    submit: 'Crear',
  },
  join: {
    action: 'Unirse a un equipo',
    hint: 'Usa el código del correo de invitación',
    explanation: 'Te unirás como %{email}. El equipo verá tu nombre y tu correo.',
    code: 'Código de invitación',
    submit: 'Unirse',
    done: 'Te has unido a «%{workspace}»',
  },
  upload: {
    action: 'Subir «%{workspace}»',
    hint: 'Sincronízalo entre dispositivos e invita a tu equipo',
    title: '¿Subir «%{workspace}»?',
    message:
      'Sus contactos, oportunidades, actividades y rutas se guardarán en el servidor y pertenecerán a %{email}. Después tendrás que iniciar sesión para abrirlo.',
    confirm: 'Subir',
  },
  settings: {
    title: 'Ajustes del espacio',
    hint: 'Nombre y equipo',
    general: 'General',
    name: 'Nombre',
    rename: 'Renombrar espacio de trabajo',
    saved: 'Espacio de trabajo guardado',
    team: 'Equipo',
    offline:
      'Estás sin conexión. Conéctate para hacer cambios en el espacio de trabajo y su equipo.',
  },
  members: {
    title: 'Miembros',
    owner: 'Propietario',
    actions: 'Acciones para %{name}',
    remove: 'Quitar del espacio de trabajo',
    removeTitle: '¿Quitar a %{name}?',
    removeWarning:
      'Perderá el acceso de inmediato. El espacio de trabajo se borrará de sus dispositivos, junto con los cambios que no haya enviado.',
    reassignTo: 'Pasar sus registros a',
    removed: 'Se ha quitado a %{name}',
  },
  transfer: {
    action: 'Ceder la propiedad',
    title: '¿Ceder la propiedad a %{name}?',
    message:
      'Seguirás siendo miembro, pero ya no podrás cambiar las etapas, el equipo ni los ajustes.',
    done: 'El espacio de trabajo ahora es de %{name}',
  },
  invites: {
    title: 'Invitaciones',
    add: 'Invitar a un compañero',
    explanation:
      'Recibirá un correo con un enlace y un código de un solo uso, válido 7 días. Los miembros pueden ver y editar todos los registros.',
    submit: 'Enviar invitación',
    sent: 'Invitación enviada a %{email}',
    resend: 'Reenviar invitación',
    revoke: 'Revocar invitación',
    revoked: 'Invitación a %{email} revocada',
    status: {
      open: 'Invitación válida hasta el %{date}',
      expired: 'Caducada · reenvíala',
      undelivered: 'No entregada · revisa la dirección',
    },
  },
  leave: {
    action: 'Salir del espacio de trabajo',
    title: '¿Salir de «%{workspace}»?',
    message:
      'Tus registros pasan al propietario y el espacio de trabajo se borra de tus dispositivos. Necesitarás otra invitación para volver.',
    unsentMessage: {
      one: 'Se perderá %{count} cambio sin enviar. Tus registros pasan al propietario y el espacio de trabajo se borra de tus dispositivos.',
      other:
        'Se perderán %{count} cambios sin enviar. Tus registros pasan al propietario y el espacio de trabajo se borra de tus dispositivos.',
    },
    confirm: 'Salir',
    done: 'Has salido de «%{workspace}»',
  },
  deletion: {
    action: 'Eliminar espacio de trabajo',
    warning:
      'Todos sus contactos, oportunidades, actividades y rutas se eliminarán para todos los miembros. No se puede deshacer.',
    soloWarning:
      'Se eliminarán todos sus contactos, oportunidades, actividades y rutas. Solo existen en este dispositivo, así que no se puede deshacer.',
    nameHint: 'Escribe «%{workspace}» para confirmar.',
    done: 'Se ha eliminado «%{workspace}»',
  },
};
