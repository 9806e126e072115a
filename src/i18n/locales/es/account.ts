import type { Catalog } from '../../messages';

export const account: Catalog['account'] = {
  title: 'Cuenta',
  signedOut: {
    title: 'Inicia sesión o crea una cuenta',
    subtitle: 'Comparte con tu equipo y sincroniza tus dispositivos',
  },
  offline: 'Estás sin conexión. Conéctate para continuar.',
  changesOffline: 'Estás sin conexión. Conéctate para hacer cambios en tu cuenta.',
  editName: 'Cambiar nombre',
  nameHint: 'Tu equipo lo ve en tus registros y actividades.',
  nameSaved: 'Nombre guardado',
  password: {
    action: 'Cambiar contraseña',
    explanation: 'Tendrás que volver a iniciar sesión en tus otros dispositivos.',
    changed: 'Contraseña cambiada',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus espacios de trabajo compartidos se ocultarán en este dispositivo hasta que vuelvas a iniciar sesión.',
    unsentTitle: '¿Cerrar sesión con cambios sin enviar?',
    unsentMessage: {
      one: '%{count} cambio aún no ha llegado a tu equipo. Se queda en este dispositivo y solo se enviará cuando vuelvas a iniciar sesión aquí.',
      other:
        '%{count} cambios aún no han llegado a tu equipo. Se quedan en este dispositivo y solo se enviarán cuando vuelvas a iniciar sesión aquí.',
    },
  },
  deletion: {
    action: 'Eliminar cuenta',
    warning:
      'Tu cuenta y todos los espacios de trabajo de los que seas el único miembro se eliminarán para siempre.',
    explanation:
      'En los demás espacios de trabajo, tus registros pasan al propietario. Los espacios que solo están en este dispositivo se conservan.',
    done: 'Cuenta eliminada',
  },
};
