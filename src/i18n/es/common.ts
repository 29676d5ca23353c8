import type { common as english } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof english> = {
  'common.appName': 'Chalkstep',
  'common.back': 'Atrás',
  'common.cancel': 'Cancelar',
  'common.close': 'Cerrar',
  'common.copied': 'Copiado',
  'common.copyFailed': 'No se pudo copiar',
  'common.dismissDialog': 'Cerrar el diálogo',
  'common.clearSearch': 'Borrar la búsqueda',
  'screenError.title': 'No se pudo mostrar esta pantalla',
  'screenError.text':
    'Tus soluciones guardadas están a salvo. Inténtalo de nuevo o abre otra pantalla.',
  'screenError.retry': 'Reintentar',
  'tab.topics': 'Temas',
  'tab.units': 'Unidades',
  'tab.saved': 'Guardadas',
  'tab.settings': 'Ajustes',
};
