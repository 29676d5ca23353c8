import type { tutor as english } from '../en/tutor';
import type { Translation } from '../types';

export const tutor: Translation<typeof english> = {
  'check.title': 'Vérifier ma réponse',
  'check.whichAnswer': 'Qu’as-tu calculé\u00a0?',
  'check.answerName': '{{label}} {{symbol}}',
  'check.yourAnswer': 'Ta réponse',
  'check.submit': 'Vérifier',
  'check.claim.noSolution': 'Pas de solution',
  'check.claim.infinite': 'Une infinité',
  'check.heading.correct': 'C’est juste\u00a0!',
  'check.heading.incorrect': 'Pas tout à fait',
  'check.walkThrough': 'Guide-moi pas à pas',
  'check.showSolution': 'Voir la solution',
  'check.format.number': 'Saisis la valeur exacte ou une valeur arrondie.',
  'check.format.roots':
    'Saisis toutes les solutions, dans n’importe quel ordre, séparées par des points-virgules.',
  'check.format.tuple': 'Saisis les coordonnées sous la forme {{example}}.',
  'check.format.points':
    'Saisis chaque point sous la forme {{example}}, dans n’importe quel ordre.',
  'check.format.equation': 'Saisis une équation en {{x}} et {{y}}, sous n’importe quelle forme.',
  'check.format.template': 'Saisis ta réponse sous la forme {{example}}.',
  'check.format.set': 'Saisis des intervalles, ou une inégalité où l’inconnue est isolée.',
  'check.format.factors': 'Saisis un produit de nombres premiers.',
  'check.format.expression': 'Saisis une expression dont la seule lettre est {{variable}}.',
  'check.issue.unsolved': 'Continue jusqu’à ce que l’inconnue soit isolée.',
  'check.issue.endOrder':
    'La borne inférieure doit être plus petite que la borne supérieure. Vérifie l’ordre et les signes.',
  'check.issue.closedInfinity':
    'L’infini n’est pas un nombre\u00a0: l’intervalle est toujours ouvert de ce côté.',
  'check.match.exact': 'Ta réponse est exacte. Bravo\u00a0!',
  'check.match.rounded': 'Ta réponse est juste, à la précision que tu as choisie.',
  'check.match.wrongForm':
    'C’est équivalent à la réponse, mais pas encore sous cette forme. Continue à transformer.',
  'check.match.wrongUnit': 'Le nombre semble juste, mais l’unité ne convient pas. Vérifie l’unité.',
  'check.match.overRounded': 'Tu y es presque, mais tu as trop arrondi. Donne la valeur exacte.',
  'check.match.nearMiss': 'Tu y es presque. Calcule la valeur exacte.',
  'check.match.roundingError': 'Tu y es presque. Regarde comment tu as arrondi le dernier chiffre.',
  'check.match.wrongSign':
    'Presque\u00a0: les nombres sont bons, mais un signe ne l’est pas. Vérifie chaque signe moins.',
  'check.match.swappedOrder': 'Tu as les bons nombres, mais pas dans le bon ordre.',
  'check.match.wrongConjunction':
    'Chaque partie est juste. Une solution doit-elle vérifier les deux conditions («\u00a0et\u00a0») ou une seule suffit-elle («\u00a0ou\u00a0»)\u00a0?',
  'check.match.wrongEnds': 'Tu y es presque. Vérifie quelles bornes appartiennent à l’ensemble.',
  'check.match.oppositeSet':
    'Les bornes sont bonnes, mais tu as pris l’autre côté. Vérifie le sens de l’inégalité.',
  'check.match.notPrime':
    'Le produit est bon, mais les facteurs ne sont pas tous premiers. Continue à décomposer.',
  'check.match.parallelLine':
    'La direction est bonne, mais ta droite est parallèle à la droite cherchée. Vérifie le terme constant.',
  'check.match.wrongRadius':
    'Le centre est bon. Vérifie le rayon, et n’oublie pas qu’il est au carré.',
  'check.match.missingItem': 'C’est l’une des deux réponses. Peux-tu trouver l’autre\u00a0?',
  'check.match.extraItem':
    'Tu as la bonne réponse, mais aussi une valeur en trop. Teste chacune pour voir laquelle.',
  'check.match.partlyRight': 'Une partie est juste. Regarde à nouveau le reste.',
  'check.match.wrong': 'Cela arrive à tout le monde. Réessaie, ou reprends pas à pas.',
  'check.otherSolution': 'Ce problème a aussi une autre solution. Peux-tu la trouver\u00a0?',
  'check.otherPi':
    'Tu as utilisé {{typedPi}}. Chalkstep est réglé sur {{settingPi}}, donc sa réponse est un peu différente. Tu peux changer cela dans les Réglages.',
};
