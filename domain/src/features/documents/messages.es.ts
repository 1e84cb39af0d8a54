import type { documentsMessages } from './messages';

export const documentsSpanish: typeof documentsMessages = {
  title: 'Documentos',
  building: 'Para todo el edificio',
  household: 'Para tu vivienda',
  empty: 'Aún no hay documentos',
  emptyHint: 'El reglamento y tu contrato aparecerán aquí cuando la oficina los agregue.',
  buildingHint: 'Todos en el edificio pueden abrirlos. Un contrato va en la página de la unidad de su hogar.',
  householdHint: 'Solo este hogar y los gerentes pueden abrirlos.',
  added: 'Agregado: {{when}}',
  add: 'Agregar un documento',
  name: 'Título',
  file: 'Archivo',
  fileHint: 'Un PDF o una foto, de hasta 10 MB.',
  save: 'Agregar documento',
  remove: 'Eliminar {{title}}',
  removeTitle: '¿Eliminar este documento?',
  removeHint: 'Nadie podrá volver a abrirlo.',
  notice: 'Se agregó un documento para tu vivienda',
  errors: { shelf_full: 'Aquí caben como máximo {{limit}} documentos. Elimina uno primero.' },
};
