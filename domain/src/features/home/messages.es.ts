import type { homeMessages } from './messages';

export const homeSpanish: typeof homeMessages = {
  title: 'Inicio',
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  reportRepair: 'Pedir una reparación',
  reportRepairHint: 'Cuéntanos qué hay que arreglar',
  building: 'Tu edificio',
  office: 'Oficina',
  emergency: 'Línea de emergencia',
};
