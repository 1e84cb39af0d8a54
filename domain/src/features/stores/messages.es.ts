import type { storesMessages } from './messages';

export const storesSpanish: typeof storesMessages = {
  pages: { privacy: 'Política de privacidad', terms: 'Términos de uso', contact: 'Contáctanos' },
  updatedOn: 'Última actualización: {{date}}',
  unpublished: 'Esta página aún no se ha publicado. Consulta a la oficina de tu edificio.',
  editor: {
    title: 'Privacidad, términos y contacto',
    hint: 'Cualquiera puede leer estas páginas, y las tiendas de apps piden sus direcciones. Empieza una línea con # para que sea un título. Una página en blanco no se publica.',
    publish: 'Publicar',
    published: 'Publicada',
  },
  update: {
    title: 'Actualiza la app para continuar',
    hint: 'Esta versión es demasiado antigua para funcionar con tu edificio. Tu sesión seguirá abierta.',
    action: 'Actualizar',
    noStore: 'No se pudo abrir la tienda de apps en este dispositivo.',
  },
  newVersion: 'Hay una nueva versión.',
  reload: 'Recargar',
  paidInApp: 'Si iniciaste este pago en la app del teléfono, vuelve a ella para ver cómo va.',
  errors: { reviewer_confined: 'La cuenta de revisión es solo para el edificio de ejemplo.' },
  sample: {
    building: 'Edificio de ejemplo (revisión de la app)',
    reviewer: 'Revisor',
    neighbour: 'Vecino de ejemplo',
    manager: 'Gerente de ejemplo',
    postTitle: 'Te damos la bienvenida al edificio de ejemplo',
    postBody:
      'Aquí no vive nadie. Prueba lo que quieras: pide una reparación, reserva el salón o responde a un vecino.',
    threadTitle: '¿Dónde va el vidrio?',
    threadBody: 'No encuentro el contenedor de reciclaje. ¿Alguien sabe?',
    amenity: 'Salón',
    amenityRules: 'Déjalo como lo encontraste.',
    shelf: 'Sala de correo, estante C',
    charge: 'Alquiler',
    hold: 'En el edificio de ejemplo no se hacen cobros reales.',
  },
};
