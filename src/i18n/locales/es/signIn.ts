import type { Catalog } from '../../messages';

export const signIn: Catalog['signIn'] = {
  headline: 'Tu zona en un solo mapa',
  tagline: 'Contactos, oportunidades y rutas para comerciales de campo, con o sin cobertura.',
  title: 'Te damos la bienvenida',
  titleAfterExpiry: 'Vuelve a iniciar sesión',
  submit: 'Iniciar sesión',
  or: 'o',
  useOfflineOnly: 'Usar solo sin conexión',
  offlineExplanation:
    'No necesitas cuenta. Tus registros se quedan en este dispositivo; solo se envían direcciones y paradas, para colocar marcadores y planificar rutas.',
  soloWorkspaceName: 'Mi espacio de trabajo',
  soloExplanation: 'Tu espacio de trabajo se queda en este dispositivo hasta que decidas subirlo.',
  expiryExplanation: 'Tus registros y los cambios sin enviar siguen en este dispositivo.',
  invitePending: 'Te han invitado a un equipo. Inicia sesión o crea una cuenta para unirte.',
  fields: {
    name: 'Tu nombre',
    email: 'Correo electrónico',
    password: 'Contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    passwordLength: 'Usa al menos %{min} caracteres.',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
  },
  signUp: {
    action: 'Crear cuenta',
    title: 'Crea tu cuenta',
    explanation: 'Comparte un espacio de trabajo con tu equipo y úsalo en todos tus dispositivos.',
  },
  reset: {
    action: '¿Has olvidado la contraseña?',
    title: 'Restablece tu contraseña',
    explanation: 'Introduce el correo de tu cuenta y te enviaremos un código.',
    sendCode: 'Enviar código',
    codeTitle: 'Revisa tu correo',
    codeExplanation:
      'Si %{email} tiene una cuenta, el código ya está en camino. Es válido durante una hora.',
    code: 'Código del correo',
    submit: 'Guardar e iniciar sesión',
    resend: 'Enviar otro código',
    resent: 'Te hemos enviado otro código',
  },
};
