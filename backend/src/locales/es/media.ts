import type { Translation } from '@hourkin/domain/locales/translation';
import type { media as english } from '../en/media';

export const media: Translation<typeof english> = {
  errors: {
    upload_malformed: 'El archivo no llegó completo. Inténtalo de nuevo.',
    upload_too_large: 'Este archivo es demasiado grande. El máximo es {{limit}} MB.',
    upload_wrong_type:
      'No se puede añadir este tipo de archivo. Usa una imagen JPEG, PNG, WebP o GIF, un PDF o un documento de oficina.',
    upload_heic: 'Esta foto está en formato HEIC y no podemos leerla. Guárdala antes como JPEG.',
    upload_image_damaged: 'No se pudo leer esta imagen. Puede que esté dañada.',
    upload_image_dimensions: 'Esta imagen tiene demasiados píxeles. Usa una copia más pequeña.',
    upload_rate_limited: 'Has añadido muchísimos archivos. Espera un rato e inténtalo de nuevo.',
    upload_not_found: 'Un archivo ya no está disponible. Quítalo y añádelo de nuevo.',
    upload_already_attached: 'Un archivo ya está en uso. Quítalo y añádelo de nuevo.',
    upload_not_image: 'Elige una imagen, no un documento.',
    upload_image_limit: 'Una publicación admite hasta {{limit}} fotos.',
    upload_document_limit: 'Una publicación admite hasta {{limit}} documentos.',
    media_unavailable: 'Ahora no se pueden guardar ni abrir archivos. Inténtalo más tarde.',
  },
};
