import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  'settings.calculation': 'Cálculo',
  'settings.decimals': 'Casas decimais',
  'settings.decimals.count_one': '{{count}} casa',
  'settings.decimals.count_many': '{{count}} casas',
  'settings.decimals.count_other': '{{count}} casas',
  'settings.decimals.fewer': 'Menos casas decimais',
  'settings.decimals.more': 'Mais casas decimais',
  'settings.angleUnit': 'Unidade de ângulo',
  'settings.angleUnit.degrees': 'Graus',
  'settings.angleUnit.radians': 'Radianos',
  'settings.pi': 'Valor de π',
  'settings.pi.description': 'Para comprimentos, áreas e volumes. Escolha o que seu livro usa.',
  'settings.pi.exact': 'Exato',
  'settings.display': 'Exibição',
  'settings.language': 'Idioma',
  'settings.language.system': 'Padrão do aparelho',
  'settings.theme': 'Tema',
  'settings.theme.system': 'Sistema',
  'settings.theme.light': 'Claro',
  'settings.theme.dark': 'Escuro',
  'settings.data': 'Seus dados',
  'settings.deleteAll': 'Excluir todos os dados',
  'settings.deleteAll.question': 'Excluir todos os dados?',
  'settings.deleteAll.warning':
    'Suas soluções salvas, o histórico, os favoritos, os últimos valores digitados e os ajustes serão removidos deste aparelho. Não é possível desfazer.',
  'settings.deleteAll.confirm': 'Excluir tudo',
  'settings.deleteAll.done': 'Dados excluídos',
  'settings.about': 'Sobre',
  'settings.about.version': 'Chalkstep, versão {{version}}',
  'settings.about.privacy':
    'Nada sai do seu aparelho. O Chalkstep funciona sem internet, não exige conta e não coleta dados.',
  'settings.licenses': 'Licenças de fontes e ícones',
};
