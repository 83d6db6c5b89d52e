import type { Translation } from '@hourkin/domain/locales/translation';
import type { http as english } from '../en/http';

export const http: Translation<typeof english> = {
  errors: {
    invalid_input: 'Hay datos que no pudimos aceptar. Revísalos e inténtalo de nuevo.',
    invalid_cursor: 'No encontramos esta página de la lista. Vuelve a cargarla.',
    invalid_idempotency_key: 'Idempotency-Key debe tener de 1 a {{limit}} caracteres.',
    idempotency_key_reused: 'Esta Idempotency-Key ya se usó para otra acción.',
    unauthenticated: 'Vuelve a iniciar sesión.',
    admin_required: 'Solo puede hacerlo la administración de esta comunidad.',
    not_found: 'No lo encontramos. Puede que se haya eliminado.',
    body_too_large: 'Es demasiado para enviarlo de una vez.',
    unsupported_body: 'La petición debe ser JSON en UTF-8.',
    rate_limited: 'Demasiados intentos. Espera un rato e inténtalo de nuevo.',
    database_unavailable: 'Hourkin no está disponible ahora. Inténtalo de nuevo en un momento.',
    mail_unavailable: 'No pudimos enviar el correo. Inténtalo de nuevo en un momento.',
    internal: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
    member_not_found: 'Esa persona no es miembro de esta comunidad.',
    member_blocked: 'No es posible hacerlo con esa persona.',
  },
};
