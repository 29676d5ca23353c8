import type { tutor as english } from '../en/tutor';
import type { Translation } from '../types';

export const tutor: Translation<typeof english> = {
  'check.title': 'Ergebnis prüfen',
  'check.whichAnswer': 'Was hast du berechnet?',
  'check.answerName': '{{label}} {{symbol}}',
  'check.yourAnswer': 'Dein Ergebnis',
  'check.submit': 'Prüfen',
  'check.claim.noSolution': 'Keine Lösung',
  'check.claim.infinite': 'Unendlich viele',
  'check.heading.correct': 'Richtig!',
  'check.heading.incorrect': 'Noch nicht ganz',
  'check.walkThrough': 'Schritt für Schritt',
  'check.showSolution': 'Lösung zeigen',
  'check.format.number': 'Gib den exakten Wert oder eine gerundete Dezimalzahl ein.',
  'check.format.roots':
    'Gib alle Lösungen in beliebiger Reihenfolge ein, getrennt durch Semikolons.',
  'check.format.tuple': 'Gib die Koordinaten in der Form {{example}} ein.',
  'check.format.points': 'Gib jeden Punkt in der Form {{example}} ein. Die Reihenfolge ist egal.',
  'check.format.equation': 'Gib eine Gleichung mit {{x}} und {{y}} in beliebiger Form ein.',
  'check.format.template': 'Gib dein Ergebnis in der Form {{example}} ein.',
  'check.format.set':
    'Gib Intervalle ein oder eine Ungleichung, in der die Variable allein auf einer Seite steht.',
  'check.format.factors': 'Gib ein Produkt aus Primzahlen ein.',
  'check.format.expression': 'Gib einen Term ein, der nur die Variable {{variable}} enthält.',
  'check.issue.unsolved': 'Forme weiter um, bis die Variable allein auf einer Seite steht.',
  'check.issue.endOrder':
    'Die untere Grenze muss kleiner sein als die obere. Prüfe Reihenfolge und Vorzeichen.',
  'check.issue.closedInfinity':
    'Unendlich ist keine Zahl, deshalb ist das Intervall dort immer offen.',
  'check.match.exact': 'Dein Ergebnis stimmt genau. Gut gemacht!',
  'check.match.rounded': 'Dein Ergebnis stimmt auf alle Stellen, die du eingegeben hast.',
  'check.match.wrongForm':
    'Das ist gleichwertig, steht aber noch nicht in dieser Form. Forme weiter um.',
  'check.match.wrongUnit':
    'Die Zahl sieht richtig aus, aber die Einheit passt nicht dazu. Prüfe die Einheit.',
  'check.match.overRounded': 'Ganz knapp, aber du hast zu stark gerundet. Gib den exakten Wert an.',
  'check.match.nearMiss': 'Ganz knapp. Berechne den exakten Wert.',
  'check.match.roundingError': 'Ganz knapp. Schau nach, wie du die letzte Stelle gerundet hast.',
  'check.match.wrongSign':
    'Fast: Die Zahlen stimmen, aber ein Vorzeichen nicht. Prüfe jedes Minus.',
  'check.match.swappedOrder': 'Die Zahlen stimmen, aber ihre Reihenfolge nicht.',
  'check.match.wrongConjunction':
    'Jeder Teil stimmt. Muss eine Lösung beide Bedingungen erfüllen („und“) oder nur eine („oder“)?',
  'check.match.wrongEnds': 'Fast geschafft. Prüfe, welche Grenzen zur Menge gehören.',
  'check.match.oppositeSet':
    'Die Grenzen stimmen, aber du hast die falsche Seite gewählt. Prüfe, wohin das Ungleichheitszeichen zeigt.',
  'check.match.notPrime':
    'Das Produkt stimmt, aber nicht jeder Faktor ist eine Primzahl. Zerlege weiter.',
  'check.match.parallelLine':
    'Die Richtung stimmt, aber deine Gerade verläuft neben der gesuchten. Prüfe das absolute Glied.',
  'check.match.wrongRadius':
    'Der Mittelpunkt stimmt. Prüfe den Radius und denk daran, dass er quadriert wird.',
  'check.match.missingItem': 'Das ist eine von zwei Lösungen. Findest du die andere?',
  'check.match.extraItem':
    'Das richtige Ergebnis ist dabei, aber auch etwas, das nicht dazugehört. Mach mit jedem Wert die Probe.',
  'check.match.partlyRight': 'Ein Teil stimmt. Schau dir den Rest noch einmal an.',
  'check.match.wrong':
    'Das passiert allen mal. Versuche es noch einmal oder geh die Aufgabe Schritt für Schritt durch.',
  'check.otherSolution': 'Diese Aufgabe hat noch eine Lösung. Findest du sie?',
  'check.otherPi':
    'Du hast mit {{typedPi}} gerechnet. In Chalkstep ist {{settingPi}} eingestellt, deshalb weicht das Ergebnis etwas ab. Das kannst du in den Einstellungen ändern.',
};
