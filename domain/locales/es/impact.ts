import type { sharedImpact as english } from '../en/impact';
import type { Translation } from '../translation';

export const sharedImpact: Translation<typeof english> = {
  title: 'Informe de impacto',
  byMonth: 'Horas por mes',
  figures: {
    hours: 'Horas dadas',
    exchanges: 'Intercambios individuales',
    classes: 'Clases dadas',
    givers: 'Personas que dieron',
    receivers: 'Personas que recibieron',
    activeMembers: 'Miembros activos',
    newMembers: 'Miembros nuevos',
    requests: 'Solicitudes hechas',
    filledShare: 'Solicitudes atendidas',
    usualWait: 'Espera habitual',
    moneyRaised: 'Dinero recaudado',
  },
  wait: {
    minutes_zero: 'Menos de 1 min',
    minutes_one: '{{count, number}} min',
    minutes_many: '{{count, number}} min',
    minutes_other: '{{count, number}} min',
    hours_one: '{{count, number}} hora',
    hours_many: '{{count, number}} de horas',
    hours_other: '{{count, number}} horas',
    days_one: '{{count, number}} día',
    days_many: '{{count, number}} de días',
    days_other: '{{count, number}} días',
  },
  method: {
    title: 'Cómo se cuenta',
    hours:
      'Son horas de reloj, contadas en el día de la ayuda una vez hechas las reseñas y tras cualquier corrección. Una clase de dos horas son dos horas, sin importar cuántas personas asistan.',
    members: 'Un miembro activo dio o recibió tiempo en estas fechas.',
    requests:
      'Una solicitud está atendida cuando alguien la acepta; si se cancela, cuenta como no atendida. La espera habitual es el valor central (mediana) del tiempo que tarda en aceptarse.',
    money: 'El dinero recaudado es lo que se registró en las colectas en estas fechas.',
  },
};
