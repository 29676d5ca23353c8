import type { common as english } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof english> = {
  'common.appName': 'Chalkstep',
  'common.back': 'Voltar',
  'common.cancel': 'Cancelar',
  'common.close': 'Fechar',
  'common.copied': 'Copiado',
  'common.copyFailed': 'Não foi possível copiar',
  'common.dismissDialog': 'Fechar a janela',
  'common.clearSearch': 'Limpar a busca',
  'screenError.title': 'Não foi possível mostrar esta tela',
  'screenError.text': 'Suas soluções salvas estão seguras. Tente de novo ou abra outra tela.',
  'screenError.retry': 'Tentar de novo',
  'tab.topics': 'Tópicos',
  'tab.units': 'Unidades',
  'tab.saved': 'Salvas',
  'tab.settings': 'Ajustes',
};
