import type { operationsMessages } from './messages';

export const operationsSpanish: typeof operationsMessages = {
  title: 'Envíos y tareas fallidos',
  refresh: 'Actualizar',
  empty: 'Nada ha fallado',
  emptyHint:
    'Los correos, las notificaciones push, los eventos de pago y las tareas programadas aparecen aquí si falla un intento.',
  kinds: {
    'deliver-ios': 'Notificaciones push a iPhone',
    'deliver-android': 'Notificaciones push a teléfonos Android',
    'deliver-web': 'Notificaciones push a navegadores',
    'deliver-email': 'Correos de notificación',
    'send-mail': 'Invitaciones y otros correos',
  },
  retrying_one: '1 se está reintentando',
  retrying_other: '{{count}} se están reintentando',
  givenUp_one: '1 agotó sus intentos',
  givenUp_other: '{{count}} agotaron sus intentos',
  since: 'Lo más antiguo es de {{ago}}',
  retry: 'Reintentar ahora',
  retried_one: '1 se está intentando de nuevo',
  retried_other: '{{count}} se están intentando de nuevo',
};
