import type { Translation } from '@hourkin/domain/locales/translation';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  errors: {
    email_taken: 'Ya hay una cuenta con esta dirección. Inicia sesión.',
    wrong_credentials: 'El correo y la contraseña no coinciden.',
    wrong_password: 'Esa no es tu contraseña actual.',
    password_or_code_required:
      'Necesitamos tu contraseña o un código nuevo por correo para comprobar que eres tú.',
    wrong_code: 'El código es incorrecto o ya no vale. Revísalo o pide otro.',
    password_rate_limited:
      'Hubo demasiadas contraseñas incorrectas. Entra con un código por correo o inténtalo más tarde.',
  },
  codeMail: {
    sign_in: {
      subject: 'Tu código de acceso a Hourkin',
      intro: 'Este es tu código para iniciar sesión en Hourkin:',
    },
    confirm: {
      subject: 'Confirma tu correo en Hourkin',
      intro:
        'Te damos la bienvenida a Hourkin. Para confirmar tu dirección, escribe este código donde te registraste:',
    },
    reset: {
      subject: 'Elige una contraseña nueva para Hourkin',
      intro: 'Este es tu código para elegir una contraseña nueva:',
    },
    verify: {
      subject: 'Tu código de seguridad de Hourkin',
      intro: 'Este es tu código para cambiar tu dirección de correo o eliminar tu cuenta:',
    },
    change_email: {
      subject: 'Confirma tu correo nuevo en Hourkin',
      intro: 'Este es el código para pasar tu cuenta de Hourkin a esta dirección:',
    },
    link: 'O abre este enlace:',
    validity: 'El código sirve una sola vez, durante {{minutes}} minutos. No se lo des a nadie.',
    unexpected: 'Si no lo pediste, puedes ignorar este correo.',
  },
};
