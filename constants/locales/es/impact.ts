import { sharedImpact } from '@hourkin/domain/locales/es/impact';
import type { Translation } from '@hourkin/domain/locales/translation';
import type { impact as english } from '../en/impact';

export const impact: Translation<typeof english> = {
  ...sharedImpact,
  introduction:
    'Lo que ha hecho tu comunidad, listo para quien la financia. El PDF no nombra a nadie.',
  summary: 'Horas de reloj de los miembros de {{community}}',
  noHours: 'No se acreditaron horas en estas fechas. Elige un periodo más largo para ver más.',
  pdf: { download: 'Descargar PDF', fileName: 'informe-de-impacto-{{from}}-a-{{to}}.pdf' },
  downloads: {
    title: 'Hojas de cálculo',
    hint: 'Las hojas de cálculo incluyen nombres y correos: compártelas con cuidado.',
    ledger: 'Hoja de movimientos',
    ledgerHint: 'Un CSV con cada movimiento de estas fechas',
    ledgerFileName: 'movimientos-{{from}}-a-{{to}}.csv',
    members: 'Hoja de miembros',
    membersHint: 'Un CSV con cada miembro y su saldo de hoy',
    membersFileName: 'miembros.csv',
  },
};
