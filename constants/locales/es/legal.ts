import type { Translation } from '@hourkin/domain/locales/translation';
import type { legal as english } from '../en/legal';

export const legal: Translation<typeof english> = {
  notice: 'Al continuar, aceptas los términos y el aviso de privacidad.',
  operator: { label: 'Quién opera este servicio', contact: 'Contacto: {{contact}}' },
  about: {
    link: 'Acerca de',
    title: 'Acerca de Hourkin',
    summary:
      'Hourkin es un banco de tiempo para una calle, un club o un pueblo entero. Sus miembros se ayudan y cuentan horas en lugar de dinero.',
  },
  privacy: {
    link: 'Privacidad',
    title: 'Privacidad',
    summary:
      'Hourkin guarda lo que un banco de tiempo necesita y solo lo muestra dentro de tus comunidades. No tiene anuncios ni rastreo. Puedes descargar o eliminar tus datos en Ajustes.',
  },
  terms: {
    link: 'Términos',
    title: 'Términos',
    summary:
      'Cuenta las horas con honestidad, trata bien a la gente y ten el cuidado que tendrías con cualquier persona de tu barrio. Estos términos son un acuerdo entre tú y la entidad operadora que se indica aquí.',
  },
  sections: {
    timeBank: {
      heading: 'Una hora por una hora',
      text: 'Una hora de jardinería vale lo mismo que una hora de apoyo escolar. Lo que ganas con una persona puedes usarlo con cualquier otra.\nNo necesitas saldo para pedir ayuda. Cada intercambio suma cero, así que siempre hay saldos negativos. No son una deuda.',
    },
    exchange: {
      heading: 'De la solicitud a las horas',
      text: 'Una persona pide ayuda y otra acepta. Al terminar, quien ayudó anota las horas y cada una escribe una reseña de la otra. Las horas se acreditan cuando están las dos reseñas.',
    },
    classes: {
      heading: 'Clases',
      text: 'Cualquiera puede ofrecer una clase. Cada persona que asiste paga lo que dura, y quien la da gana ese tiempo de cada una.',
    },
    community: {
      heading: 'Noticias sin correos',
      text: 'Cada comunidad tiene su muro, sus eventos, sus comités y sus colectas. Su administración comparte el código de invitación y ayuda cuando algo se atasca.',
    },
    stored: {
      heading: 'Qué se guarda',
      text: 'Tu cuenta: nombre, dirección de correo, un hash irreversible de tu contraseña, y la foto, la presentación, las habilidades y los ajustes de notificaciones que añadas.\nLo que haces en una comunidad: solicitudes, clases, reseñas, horas, insignias, publicaciones, respuestas, agradecimientos, mensajes, archivos, eventos, respuestas a eventos, puestos en comités, notificaciones, reportes, bloqueos y tus acciones de administración.\nDe cada dispositivo con sesión iniciada: su navegador o app y cuándo se usó por última vez. Para impedir que se adivinen contraseñas, tu dirección de red se guarda como hash irreversible durante unas horas como máximo.\nDe las fotos se quitan la ubicación y otros datos ocultos. Los documentos se guardan tal como los envías.',
    },
    visibility: {
      heading: 'Quién lo ve',
      text: 'Los miembros de tu comunidad ven tu nombre, foto, presentación, horas dadas, insignias, habilidades, reseñas, lo que publicas y aquello a lo que te apuntas. Su administración también ve tu correo, tu saldo, tus movimientos y los reportes que hagas.\nLos datos privados y los mensajes de una solicitud solo se muestran a quien la pidió y a quien ayuda en ese momento. Los mensajes de una clase se muestran a quien la da y a quienes se apuntaron.\nLa entidad operadora tiene el servidor y, por tanto, acceso a todo lo que contiene. Los mensajes no están cifrados de extremo a extremo.',
    },
    device: {
      heading: 'En tu dispositivo',
      text: 'La app guarda tu sesión, tus borradores y una copia de lo que has abierto, para funcionar sin conexión. Al cerrar sesión se borran. No usa cookies.\nSolo abre tus fotos o tu calendario cuando se lo pides.',
    },
    mail: {
      heading: 'Correo',
      text: 'Hourkin solo envía correos con códigos: para iniciar sesión, confirmar una dirección o comprobar que eres tú. Pasan por el servidor de correo de la entidad operadora.',
    },
    thirdParties: {
      heading: 'Informes de fallos',
      text: 'Si la entidad operadora los ha activado, la app comunica los errores a Sentry. Cada informe incluye tu número de cuenta y datos técnicos del error. Nunca incluye tu nombre, tu correo ni nada que hayas escrito.',
    },
    retention: {
      heading: 'Cuánto tiempo se guarda',
      text: 'Tu cuenta existe hasta que la eliminas. Un código dura 15 minutos, una sesión termina tras 90 días sin uso y un archivo que nunca se publicó se borra a los 7 días. La entidad operadora puede conservar copias de seguridad más tiempo; pregúntale cuánto.',
    },
    choices: {
      heading: 'Descargar y eliminar',
      text: 'En Ajustes puedes descargar tus datos, salir de una comunidad o eliminar tu cuenta cuando quieras. La descarga incluye enlaces a tus archivos, que funcionan al menos 12 horas.\nAl eliminar la cuenta se borran tu nombre, correo, foto, publicaciones, respuestas, mensajes, archivos, datos privados y el texto de las reseñas tuyas o sobre ti. Tus horas, las estrellas que diste, los títulos de tus intercambios y clases y los eventos que publicaste quedan como “Exmiembro”, para que los registros de los demás sigan siendo correctos. También queda lo que otras personas escribieron en sus publicaciones y mensajes.',
    },
    account: {
      heading: 'Tu cuenta',
      text: 'Usa un nombre que tu comunidad conozca y un correo que sea tuyo. No compartas tu contraseña ni tus códigos.',
    },
    hours: {
      heading: 'Las horas no son dinero',
      text: 'Las horas registran la ayuda dada y recibida. No se pueden comprar, vender ni cambiar por dinero, y no dan derecho al trabajo de nadie. Anótalas y confírmalas con honestidad. La administración puede reducir unas horas mal acreditadas.',
    },
    safety: {
      heading: 'Ayudar con seguridad',
      text: 'Los miembros acuerdan la ayuda entre sí, de forma voluntaria. Hourkin no comprueba la identidad, las habilidades ni el seguro de nadie. Usa tu criterio antes de dar tu dirección o dejar entrar a alguien, sobre todo si hay menores o personas vulnerables. No es para emergencias.',
    },
    conduct: {
      heading: 'Tratar bien a la gente',
      text: 'No se permiten el acoso, el fraude, el spam ni el contenido ilegal. Puedes reportar una publicación o a un miembro a la administración, y bloquear a cualquiera. La administración puede ocultar publicaciones y dar de baja a miembros.',
    },
    content: {
      heading: 'Lo que publicas',
      text: 'Sigue siendo tuyo. Permites que este servicio lo guarde y lo muestre a tu comunidad. Publica solo lo que tengas derecho a compartir y pide permiso antes de publicar la foto de otra persona.',
    },
    fundraisers: {
      heading: 'Colectas',
      text: 'Hourkin no recibe dinero. Una colecta muestra las cantidades que registran quienes la organizan. Los donativos se hacen por otra vía, entre tú y esas personas.',
    },
    ending: {
      heading: 'Fin del servicio',
      text: 'Puedes eliminar tu cuenta cuando quieras. El servicio se ofrece tal cual, y la entidad operadora puede cambiarlo o cerrarlo. Nada de esto te quita los derechos que te da la ley.',
    },
  },
};
