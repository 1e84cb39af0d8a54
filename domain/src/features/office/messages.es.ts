import type { officeMessages } from './messages';

export const officeSpanish: typeof officeMessages = {
  title: 'Oficina y contactos',
  write: 'Escribir a la oficina',
  writeHint: 'Solo tú y los gerentes ven estos mensajes.',
  contacts: 'Contactos',
  phone: 'Teléfono de la oficina',
  email: 'Correo de la oficina',
  hours: 'Horario de la oficina',
  address: 'Dirección',
  emergency: 'Línea de emergencia',
  emergencyHint:
    'Para una inundación, olor a gas o falta de calefacción. Si hay una vida en peligro, llama primero a los servicios de emergencia.',
  noContacts: 'La oficina aún no ha agregado sus datos de contacto.',
  editContacts: 'Horario y contactos',
  editContactsHint: 'Los residentes los ven en Oficina y contactos. Lo que quede en blanco no se muestra.',
  inbox: 'Buzón',
  newMessage: 'Nuevo mensaje',
  filter: { label: 'Mostrar', all: 'Todos', waiting: 'Por responder' },
  empty: { all: 'Aún no hay mensajes', waiting: 'Todos tienen respuesta' },
  emptyHint: 'Lo que los residentes escriben a la oficina llega aquí, para todos los gerentes.',
  select: 'Elige una conversación',
  findResident: 'Buscar por nombre o unidad',
  noResident: 'Ningún residente coincide',
  markAnswered: 'No necesita respuesta',
  answered: 'Ya no está por responder',
};
