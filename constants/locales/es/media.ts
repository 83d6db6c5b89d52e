import type { Translation } from '@hourkin/domain/locales/translation';
import type { media as english } from '../en/media';

export const media: Translation<typeof english> = {
  add: { image: 'Añadir fotos', document: 'Añadir documento' },
  limits: 'Hasta {{image}} fotos y {{document}} documentos, de {{megabytes}} MB cada uno.',
  dropHint: 'También puedes pegar o arrastrar archivos aquí.',
  dropPrompt: 'Suelta para añadirlo a tu publicación',
  preparing: 'Preparando tus archivos…',
  uploading: 'Subiendo {{name}}',
  uploaded: 'Subido',
  uploadFailed: 'No se subió. {{reason}}',
  retry: 'Reintentar',
  retryFile: 'Reintentar {{name}}',
  removeFile: 'Quitar {{name}}',
  documentLabel: '{{name}} · {{size}}',
  description: {
    add: 'Describir',
    label: '¿Qué hay en esta foto?',
    hint: 'Se lee en voz alta a quienes no pueden ver la foto.',
    done: 'Listo',
  },
  image: {
    label: 'Foto {{position}} de {{total}}',
    describedLabel: 'Foto {{position}} de {{total}}: {{description}}',
    animated: 'GIF',
  },
  viewer: {
    title: 'Fotos',
    position: '{{position}} de {{total}}',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
  },
  remove: 'Quitar',
  avatar: {
    add: 'Añadir foto',
    change: 'Cambiar foto',
    remove: 'Quitar foto',
    removeTitle: '¿Quitar tu foto?',
    removeMessage: 'En su lugar se verán tus iniciales.',
  },
  logo: {
    add: 'Añadir logo',
    change: 'Cambiar logo',
    remove: 'Quitar logo',
    removeTitle: '¿Quitar el logo?',
    removeMessage: 'En su lugar se verán las iniciales de la comunidad.',
  },
  errors: {
    tooLarge: '“{{name}}” es demasiado grande ({{size}}). El máximo es {{limit}} MB.',
    wrongType:
      'No se puede añadir “{{name}}”. Usa una imagen JPEG, PNG, WebP o GIF, un PDF o un documento de oficina.',
    notImage: 'No se puede usar “{{name}}”. Elige una imagen JPEG, PNG, WebP o GIF.',
    heic: '“{{name}}” es una foto HEIC y aquí no se puede convertir. Guárdala antes como JPEG.',
    unreadable: 'No se pudo leer “{{name}}”. Puede que el archivo esté dañado.',
    notStored:
      'No se pudo guardar “{{name}}” en este dispositivo. Libera espacio e inténtalo de nuevo.',
    missing: '“{{name}}” ya no está en este dispositivo. Quítalo y añádelo de nuevo.',
    limit: {
      image: 'No se añadió “{{name}}”. Una publicación admite hasta {{limit}} fotos.',
      document: 'No se añadió “{{name}}”. Una publicación admite hasta {{limit}} documentos.',
    },
    notPicked: 'No se pudo obtener ese archivo de tu dispositivo. Inténtalo de nuevo.',
    rejectedSize: '“{{name}}” es demasiado grande para el servidor.',
    notOpened: 'No se pudo abrir este archivo. Inténtalo de nuevo en un momento.',
  },
};
