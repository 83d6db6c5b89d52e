import type { Translation } from '@hourkin/domain/locales/translation';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  name: 'Tu nombre',
  email: 'Correo',
  password: 'Contraseña',
  passwordHint: 'Al menos {{minLength}} caracteres. Una frase corta funciona bien.',
  forgotPassword: '¿Olvidaste la contraseña?',
  continue: 'Continuar',
  tagline: { give: 'Da una hora.', get: 'Recibe otra.' },
  howItWorks: {
    label: 'Cómo funcionan las horas',
    give: { title: 'Ayuda una hora, gana una hora', detail: 'Toda ayuda vale lo mismo.' },
    spend: { title: 'Úsala con quien quieras', detail: 'En un traslado, un arreglo o una clase.' },
    ask: {
      title: 'No necesitas saldo para pedir',
      detail: 'Un banco de tiempo empieza en negativo.',
    },
  },
  signIn: {
    title: 'Iniciar sesión',
    intro: 'Este es el banco de tiempo de tu comunidad.',
    expired: 'Tu sesión se cerró. Iníciala de nuevo para continuar. Tus borradores siguen aquí.',
    useMagicLink: 'Recibir enlace por correo',
    noAccount: '¿Primera vez?',
  },
  signUp: {
    title: 'Regístrate',
    intro: 'Una sola cuenta para todas tus comunidades.',
    emailHint: 'Solo te enviaremos códigos de acceso.',
    submit: 'Crear cuenta',
    hasAccount: '¿Ya tienes cuenta?',
  },
  emailCode: {
    sign_in: {
      title: 'Entra con un enlace',
      intro:
        'Sin contraseña. Te enviamos por correo un enlace y un código, y entras con el que prefieras.',
      submit: 'Enviar el enlace',
    },
    reset: {
      title: 'Crea otra contraseña',
      intro:
        'Te enviamos un código por correo para comprobar que eres tú. Después eliges la contraseña.',
      submit: 'Enviar el código',
    },
    hasCode: '¿Ya tienes un código?',
    enterCode: 'Escríbelo',
  },
  code: {
    title: 'Revisa tu correo',
    intro: 'Abre el enlace que enviamos a {{email}} o escribe aquí el código.',
    label: 'Código de 8 dígitos',
    hint: 'Vale por {{minutes}} minutos. ¿No llegó? Mira en el correo no deseado.',
    resend: 'Enviar otro código',
    sent: 'Código enviado a {{email}}',
  },
  link: {
    intro: 'Comprueba que esta es tu dirección y continúa.',
    sign_in: { title: 'Ya casi estás', action: 'Iniciar sesión' },
    confirm: { title: 'Confirma tu correo', action: 'Confirmar correo' },
    reset: { title: 'Crea otra contraseña', action: 'Continuar' },
    otherAccount:
      'Tienes la sesión iniciada como {{email}}. Este enlace cambia a la dirección de arriba.',
    otherDevice:
      'Aquí no tienes la sesión iniciada. Para conservar tu contraseña, escribe el código del correo donde te registraste. Si confirmas aquí, tendrás que elegirla de nuevo.',
    expired: {
      title: 'Este enlace ya no funciona',
      intro: 'Cada enlace sirve una vez y por poco tiempo. Podemos enviarte otro.',
      action: 'Recibir otro enlace',
    },
  },
  chooseName: {
    title: '¿Cómo te llamas?',
    intro: 'Creamos una cuenta para {{email}}. Tu comunidad verá este nombre.',
    wrongAddress: '¿No es tu dirección?',
  },
  newPassword: {
    title: 'Elige una contraseña nueva',
    intro: 'Al guardarla se cerrará tu sesión en los demás dispositivos.',
    revokedTitle: 'La contraseña anterior ya no funciona.',
    revoked:
      'Esta dirección no estaba confirmada, así que cualquiera pudo registrarse con ella. Para que la cuenta sea solo tuya, también cerramos la sesión en los demás dispositivos.',
    label: 'Contraseña nueva',
    submit: 'Guardar contraseña',
    requestCode: 'Recibir otro código',
    saved: 'Contraseña guardada',
  },
  confirmEmail: {
    calloutTitle: 'Confirma tu correo.',
    callout: 'No hay prisa. Así proteges tu cuenta.',
    intro: 'Escribe el código que enviamos a {{email}} cuando te registraste o pide otro.',
    done: 'Correo confirmado',
  },
  signOut: {
    action: 'Cerrar sesión',
    question: '¿Cerrar sesión?',
    message:
      'Tus borradores y listas guardadas se borran de este dispositivo. Tus horas siguen en tu cuenta.',
    unsentPosts_one: 'Hay una publicación sin enviar. Se perderá si cierras sesión ahora.',
    unsentPosts_many:
      'Hay {{count}} de publicaciones sin enviar. Se perderán si cierras sesión ahora.',
    unsentPosts_other:
      'Hay {{count}} publicaciones sin enviar. Se perderán si cierras sesión ahora.',
  },
};
