import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  'settings.calculation': 'Calcul',
  'settings.decimals': 'Décimales',
  'settings.decimals.count_one': '{{count}} décimale',
  'settings.decimals.count_many': '{{count}} décimales',
  'settings.decimals.count_other': '{{count}} décimales',
  'settings.decimals.fewer': 'Moins de décimales',
  'settings.decimals.more': 'Plus de décimales',
  'settings.angleUnit': 'Unité d’angle',
  'settings.angleUnit.degrees': 'Degrés',
  'settings.angleUnit.radians': 'Radians',
  'settings.pi': 'Valeur de π',
  'settings.pi.description':
    'Pour les longueurs, les aires et les volumes. Choisis celle de ton manuel.',
  'settings.pi.exact': 'Exacte',
  'settings.display': 'Affichage',
  'settings.language': 'Langue',
  'settings.language.system': 'Celle de l’appareil',
  'settings.theme': 'Thème',
  'settings.theme.system': 'Système',
  'settings.theme.light': 'Clair',
  'settings.theme.dark': 'Sombre',
  'settings.data': 'Tes données',
  'settings.deleteAll': 'Supprimer toutes les données',
  'settings.deleteAll.question': 'Supprimer toutes les données\u00a0?',
  'settings.deleteAll.warning':
    'Tes solutions enregistrées, ton historique, tes favoris, tes dernières saisies et tes réglages seront supprimés de cet appareil. Cette action est définitive.',
  'settings.deleteAll.confirm': 'Tout supprimer',
  'settings.deleteAll.done': 'Données supprimées',
  'settings.about': 'À propos',
  'settings.about.version': 'Chalkstep, version {{version}}',
  'settings.about.privacy':
    'Rien ne quitte ton appareil. Chalkstep fonctionne hors ligne, sans compte, et ne collecte aucune donnée.',
  'settings.licenses': 'Licences des polices et des icônes',
};
