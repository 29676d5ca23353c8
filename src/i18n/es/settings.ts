import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  'settings.calculation': 'Cálculo',
  'settings.decimals': 'Decimales',
  'settings.decimals.count_one': '{{count}} decimal',
  'settings.decimals.count_many': '{{count}} decimales',
  'settings.decimals.count_other': '{{count}} decimales',
  'settings.decimals.fewer': 'Menos decimales',
  'settings.decimals.more': 'Más decimales',
  'settings.angleUnit': 'Unidad de ángulo',
  'settings.angleUnit.degrees': 'Grados',
  'settings.angleUnit.radians': 'Radianes',
  'settings.pi': 'Valor de π',
  'settings.pi.description': 'Para longitudes, áreas y volúmenes. Elige el que usa tu libro.',
  'settings.pi.exact': 'Exacto',
  'settings.display': 'Pantalla',
  'settings.language': 'Idioma',
  'settings.language.system': 'Según el dispositivo',
  'settings.theme': 'Tema',
  'settings.theme.system': 'Sistema',
  'settings.theme.light': 'Claro',
  'settings.theme.dark': 'Oscuro',
  'settings.data': 'Tus datos',
  'settings.deleteAll': 'Eliminar todos los datos',
  'settings.deleteAll.question': '¿Eliminar todos los datos?',
  'settings.deleteAll.warning':
    'Se eliminarán de este dispositivo tus soluciones guardadas, el historial, los favoritos, los últimos valores escritos y los ajustes. No se puede deshacer.',
  'settings.deleteAll.confirm': 'Eliminar todo',
  'settings.deleteAll.done': 'Datos eliminados',
  'settings.about': 'Acerca de',
  'settings.about.version': 'Chalkstep, versión {{version}}',
  'settings.about.privacy':
    'Nada sale de tu dispositivo. Chalkstep funciona sin conexión, no necesita cuenta y no recopila datos.',
  'settings.licenses': 'Licencias de fuentes e iconos',
};
