import type { Translation } from '@hourkin/domain/locales/translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  groups: { account: 'Cuenta', communities: 'Comunidades', data: 'Tus datos' },
  appearance: { label: 'Aspecto', system: 'Automático', light: 'Claro', dark: 'Oscuro' },
  textSize: {
    label: 'Tamaño del texto',
    standard: 'Normal',
    large: 'Grande',
    larger: 'Mayor',
    largest: 'Máximo',
  },
  language: { label: 'Idioma', system: 'Automático' },
  notifications: 'Notificaciones',
  blocked: 'Personas bloqueadas',
  leave: 'Salir',
  leaveCommunity: 'Salir de {{name}}',
  password: {
    title: 'Cambiar contraseña',
    set: 'Crear una contraseña',
    current: 'Contraseña actual',
  },
  proof: {
    password: 'Tu contraseña',
    codeHint: 'Enviamos el código a {{email}} para comprobar que eres tú.',
    sendCode: { password: 'Prefiero recibir un código', code: 'Recibir código por correo' },
  },
  email: {
    title: 'Cambiar correo',
    intro:
      'Inicias sesión como {{email}}. Cambiará cuando escribas el código que enviaremos a la dirección nueva.',
    label: 'Correo nuevo',
    codeIntro: 'Escribe el código que enviamos a {{email}}.',
    noMail: '¿No llegó nada?',
    changed: 'Correo cambiado',
    alreadyConfirmed: 'Esta dirección está confirmada. No tienes que hacer nada más.',
  },
  devices: {
    title: 'Sesiones abiertas',
    intro: 'Si no reconoces un dispositivo, cierra su sesión y cambia tu contraseña.',
    current: 'Este dispositivo',
    lastUsed: 'Último uso: {{date}}',
    noOthers: 'No tienes otras sesiones abiertas.',
    signOut: 'Cerrar',
    signOutOne: 'Cerrar sesión en {{name}}',
    signOutOneQuestion: '¿Cerrar sesión en {{name}}?',
    signOutOneWarning:
      'Quien lo use necesitará tu contraseña o un código por correo para volver a entrar.',
    signOutOthers: 'Cerrar las demás sesiones',
    signOutOthersQuestion: '¿Cerrar las demás sesiones?',
    signOutOthersWarning: 'La de este dispositivo sigue abierta.',
  },
  export: {
    action: 'Descargar mis datos',
    detail: 'Tus horas, publicaciones y más, en un archivo',
    fileName: 'hourkin-datos.json',
  },
  deletion: {
    title: 'Eliminar mi cuenta',
    intro:
      'No se puede deshacer. Para conservar un registro de tus horas, descarga antes tus datos.',
    erased: {
      label: 'Qué se borra',
      text: 'Tu nombre, correo, foto, publicaciones, respuestas, mensajes, archivos y datos privados, y el texto de tus reseñas.',
    },
    released: {
      label: 'Qué pasa con tus planes',
      text: 'Tus solicitudes abiertas y tus próximas clases se cancelan, y avisamos a las personas afectadas. Si eres titular de una comunidad, pasa a la persona más antigua de su administración o, si no hay ninguna, a su miembro más antiguo.',
    },
    kept: {
      label: 'Qué queda',
      text: 'Las horas que diste y recibiste quedan en los movimientos como “Exmiembro”, para que no cambie el saldo de nadie.',
    },
    question: '¿Eliminar tu cuenta para siempre?',
    warning: 'Perderás tus horas e insignias en todas las comunidades.',
    confirm: 'Eliminar para siempre',
    cancel: 'Conservar mi cuenta',
    done: 'Tu cuenta se eliminó',
  },
};
