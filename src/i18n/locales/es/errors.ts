import type { Catalog } from '../../messages';

export const errors: Catalog['errors'] = {
  unexpected: 'Algo ha salido mal. Inténtalo de nuevo.',
  saveFailed:
    'El cambio no se ha guardado. Comprueba el almacenamiento libre del dispositivo e inténtalo de nuevo.',
  loadFailed: 'No se ha podido mostrar',
  loadFailedMessage: 'Tus datos están a salvo. Inténtalo de nuevo.',
  noAppForLink: 'Ninguna app de este dispositivo puede abrirlo.',
  codes: {
    network_error: 'No se puede conectar con el servidor. Comprueba tu conexión.',
    timeout: 'El servidor ha tardado demasiado en responder. Inténtalo de nuevo.',
    invalid_response:
      'No se puede conectar con el servidor. Puede que esta red te pida iniciar sesión.',
    rate_limited: 'Demasiados intentos. Espera un momento e inténtalo de nuevo.',
    service_unavailable: 'El servidor no está disponible. Inténtalo de nuevo en unos minutos.',
    internal_error: 'Se ha producido un error en el servidor. Inténtalo de nuevo.',
    bad_request:
      'El servidor no ha podido procesar la solicitud. Revisa los datos e inténtalo de nuevo.',
    invalid_request:
      'El servidor ha rechazado la solicitud. Revisa los datos e inténtalo de nuevo.',
    body_too_large: 'Es demasiado grande para enviarlo.',
    not_found: 'El servidor no lo ha encontrado. Comprueba si hay una actualización de la app.',
    method_not_allowed:
      'El servidor no admite esta acción. Comprueba si hay una actualización de la app.',
    conflict: 'Alguien lo ha modificado al mismo tiempo. Inténtalo de nuevo.',
    forbidden: 'No tienes permiso para hacer esto.',
    unauthorized: 'El servidor no ha podido confirmar tu identidad. Inténtalo de nuevo.',
    session_expired: 'Tu sesión ha caducado. Tus registros están a salvo en este dispositivo.',
    invalid_refresh_token: 'Tu sesión ha caducado. Vuelve a iniciar sesión.',
    invalid_credentials: 'El correo o la contraseña no son correctos.',
    wrong_password: 'La contraseña no es correcta.',
    email_taken: 'Ya hay una cuenta con este correo. Inicia sesión o restablece tu contraseña.',
    invalid_reset_code: 'El código es incorrecto o ha caducado. Revísalo o pide uno nuevo.',
    membership_ended: 'Ya no eres miembro de este espacio de trabajo.',
    not_a_member: 'No figuras en el servidor como miembro de este espacio de trabajo.',
    owner_required: 'Solo el propietario del espacio de trabajo puede hacer esto.',
    workspace_id_taken: 'Este espacio de trabajo se ha subido desde otra cuenta o se ha eliminado.',
    ownership_transfer_required:
      'Tienes un espacio de trabajo con otros miembros. Nombra antes propietario a uno de ellos o elimina ese espacio.',
    already_member: 'Esta cuenta ya es miembro del espacio de trabajo.',
    member_not_found: 'Esta persona ya no es miembro del espacio de trabajo.',
    invite_not_found: 'Esta invitación ya se ha aceptado o revocado.',
    invalid_invite_code:
      'El código es incorrecto, ya se ha usado o ha caducado. Pide otra invitación al propietario.',
    invalid_cursor:
      'El servidor no ha podido reanudar la sincronización donde la dejó este dispositivo.',
    photo_not_found: 'Esta foto no está en el servidor.',
    invalid_photo: 'El servidor no puede leer esta foto.',
    photo_too_large: 'Esta foto supera el tamaño que permite el servidor.',
    too_many_photos: 'Esta actividad tiene demasiadas fotos. Elimina algunas e inténtalo de nuevo.',
    photo_storage_full:
      'Este espacio de trabajo ha agotado su almacenamiento de fotos. Pide más a quien administre tu servidor.',
    address_not_found: 'No se ha encontrado esta dirección.',
    geocoder_unavailable:
      'Ahora no se pueden buscar direcciones. Inténtalo de nuevo en unos minutos.',
    start_unreachable: 'No hay ninguna carretera cerca del punto de partida. Elige otro.',
    router_unavailable: 'Ahora no se pueden calcular rutas. Inténtalo de nuevo en unos minutos.',
    solver_busy: 'El servidor está ocupado con otras rutas. Inténtalo de nuevo en un momento.',
    routing_timeout: 'El cálculo de esta ruta ha tardado demasiado. Inténtalo de nuevo.',
  },
};
