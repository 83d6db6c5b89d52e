import { sharedImpact } from '@hourkin/domain/locales/es/impact';
import type { Translation } from '@hourkin/domain/locales/translation';
import type { impact as english } from '../en/impact';

export const impact: Translation<typeof english> = {
  ...sharedImpact,
  csv: {
    columns: {
      workedOn: 'Fecha',
      member: 'Miembro',
      title: 'Título',
      category: 'Categoría',
      reason: 'Motivo',
      hours: 'Horas',
      minutes: 'Minutos',
      clockHours: 'Horas de reloj dadas',
      note: 'Nota',
      recordedAt: 'Fecha de registro (UTC)',
      memberId: 'ID de miembro',
      subjectId: 'ID de solicitud o clase',
      refId: 'ID de transacción',
      email: 'Correo',
      role: 'Rol',
      status: 'Estado',
      joinedOn: 'Fecha de alta',
      given: 'Horas ganadas',
      received: 'Horas usadas',
      balance: 'Saldo',
      offeredSkills: 'Habilidades que ofrece',
    },
    reasons: {
      service_given: 'Ayuda dada',
      service_received: 'Ayuda recibida',
      class_taught: 'Clase dada',
      class_attended: 'Clase recibida',
      correction: 'Corrección',
    },
    roles: { member: 'Miembro', admin: 'Admin' },
    statuses: { active: 'De alta', removed: 'De baja', left: 'Se fue' },
  },
};
