import type { Translation } from '@hourkin/domain/locales/translation';
import type { communities as english } from '../en/communities';

export const communities: Translation<typeof english> = {
  joiningCode: 'Código de invitación',
  open: 'Abrir comunidad',
  membershipEnded: {
    title: 'Ya no eres miembro de {{name}}.',
    message: 'Tus horas allí se conservan. Si no lo esperabas, habla con su administración.',
  },
  summary: {
    member_one: '{{count, number}} miembro',
    member_many: '{{count, number}} de miembros',
    member_other: '{{count, number}} miembros',
    admin_one: '{{count, number}} miembro · Admin',
    admin_many: '{{count, number}} de miembros · Admin',
    admin_other: '{{count, number}} miembros · Admin',
  },
  picker: {
    title: 'Tus comunidades',
    intro: 'Qué gusto verte, {{name}}.',
    emptyIntro: 'Hola, {{name}}. Únete a tu comunidad con su código o crea una nueva.',
  },
  switcher: { label: '{{name}}, cambiar de comunidad', current: 'Actual' },
  create: {
    title: 'Crear comunidad',
    intro: 'Tú la administrarás y tendrás un código para invitar a tu gente.',
    name: 'Nombre',
    description: 'Descripción',
    descriptionPlaceholder: '¿Para quién es y dónde está?',
    logoFailed: 'No se pudo guardar el logo. Puedes añadirlo en Administración.',
    region:
      'Zona horaria: {{timeZone}}. Las colectas se cuentan en {{currency}}. Puedes cambiar ambas cosas en Administración.',
  },
  join: {
    title: 'Unirse con código',
    intro:
      'Escribe las 6 letras y números de tu invitación. Si no tienes una, pídela a quien coordina la comunidad.',
    visibility: 'Los miembros ven tu nombre. La administración también ve tu correo.',
    submit: 'Unirme',
    welcome: 'Ya eres parte de {{name}}',
  },
  invitation: {
    title: 'Tienes una invitación',
    guestIntro: 'Crea una cuenta para unirte a tu comunidad. Te guardamos el código.',
    alreadyMember: 'Ya eres miembro.',
    notFound: 'Código no encontrado',
    notFoundAdvice: 'Puede que la comunidad ya tenga otro código. Pregunta a quien te invitó.',
  },
  code: {
    title: 'Invitar',
    createdTitle: 'Tu comunidad está lista.',
    created: 'Tú la administras.',
    qrLabel: 'Código QR del enlace de invitación',
    copy: 'Copiar código',
    copied: 'Código copiado',
    share: 'Compartir',
    shareText:
      'Únete a {{name}} en Hourkin, donde das una hora de ayuda y recibes otra. Usa el código {{code}} o abre {{url}}',
    invitationCopied: 'Invitación copiada. Pégala en un mensaje.',
    deviceError: 'Este dispositivo no lo permitió. Selecciona el código y cópialo a mano.',
    print: 'Imprimir invitación',
    printDetail: 'Un cartel en PDF',
    fileName: 'Invitación a {{name}}.pdf',
    hint: 'Cualquiera con el código puede unirse. Aquí solo lo ve la administración.',
    regenerate: 'Renovar código',
    regenerateDetail: 'Si llegó a quien no debía',
    regenerateQuestion: '¿Renovar el código?',
    regenerateWarning:
      'El código anterior deja de funcionar de inmediato, también en enlaces e invitaciones impresas. Quienes ya se unieron se quedan.',
    regenerated: 'El código nuevo está listo',
    adminsOnly: 'Solo la administración ve el código',
    askAdmin: 'Para invitar a alguien, pide a la administración que lo comparta.',
  },
};
