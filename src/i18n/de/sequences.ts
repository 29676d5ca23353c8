import type { sequences as english } from '../en/sequences';
import type { Translation } from '../types';

export const sequences: Translation<typeof english> = {
  'sequences.firstTerm': 'Erstes Glied',
  'sequences.difference': 'Differenz',
  'sequences.ratio': 'Quotient',
  'sequences.position': 'Index',
  'sequences.extraPosition': 'Weiterer Index',
  'sequences.term': 'Folgenglied',
  'sequences.sum': 'Summe',
  'sequences.firstTerms': 'Erste Glieder',
  'sequences.generalFormula': 'Explizite Formel',
  'sequences.why.difference': 'Die Differenz ist ein Glied minus sein Vorgänger.',
  'sequences.why.ratio': 'Der Quotient ist ein Glied geteilt durch seinen Vorgänger.',
  'sequences.why.sameDifference':
    'Jedes Glied unterscheidet sich von seinem Vorgänger um denselben Wert, also ist die Folge arithmetisch.',
  'sequences.why.sameRatio':
    'Jedes Glied ist dasselbe Vielfache seines Vorgängers, also ist die Folge geometrisch.',
  'sequences.why.arithmeticTerm':
    'Vom ersten Glied an kommt mit jedem Schritt einmal die Differenz hinzu.',
  'sequences.why.arithmeticGap':
    'Von einem Glied zu einem anderen kommt mit jedem Schritt einmal die Differenz hinzu.',
  'sequences.why.arithmeticSum':
    'Die Summe ist die Anzahl der Glieder mal der Mittelwert aus erstem und letztem Glied.',
  'sequences.why.geometricTerm':
    'Vom ersten Glied an wird bei jedem Schritt einmal mit dem Quotienten multipliziert.',
  'sequences.why.geometricGap':
    'Von einem Glied zu einem späteren wird bei jedem Schritt einmal mit dem Quotienten multipliziert.',
  'sequences.why.geometricSum':
    'Der Quotient ist nicht 1. Verwende also die Summenformel für geometrische Folgen.',
  'sequences.why.constantSum': 'Beim Quotienten 1 ist jedes Glied gleich dem ersten.',
  'sequences.why.seriesSum':
    'Bei einem Quotienten zwischen −1 und 1 gehen die Glieder gegen 0, und die Reihe konvergiert gegen diese Summe.',
  'sequences.why.generalFormula':
    'Lass {{symbol}} als Variable stehen, um die explizite Formel zu erhalten.',
  'sequences.error.zero':
    'In einer geometrischen Folge darf weder ein Glied noch der Quotient 0 sein.',
  'sequences.error.zeroSum':
    'Die Summe einer geometrischen Reihe kann nicht 0 sein, weil ihr erstes Glied nicht 0 ist.',
  'sequences.error.diverges':
    'Der Betrag des Quotienten ist nicht kleiner als 1. Die Reihe divergiert also und hat keine Summe.',
  'sequences.error.noRatio':
    'Kein reeller Quotient passt: Glieder, deren Indizes sich um eine gerade Zahl unterscheiden, müssen dasselbe Vorzeichen haben.',
  'sequences.error.notATerm': 'Dieser Wert ist kein Glied der Folge: Er gehört zu keinem Index.',
  'sequences.error.noPosition':
    'Die Position muss eine ganze Zahl ab 1 sein, die genau diesen Wert samt Vorzeichen liefert. Eine solche gibt es nicht.',
  'sequences.error.repeatedTerm':
    'Dieser Wert kehrt in der Folge immer wieder und hat deshalb keinen eindeutigen Index.',
  'sequences.error.samePosition':
    'Ein Glied allein legt keine Folge fest. Gib zwei verschiedene Indizes an.',
  'sequences.error.cancellingTerms':
    'Beim Quotienten −1 ergibt eine gerade Anzahl von Gliedern immer die Summe 0. Daraus lässt sich das erste Glied nicht bestimmen.',
  'sequences.error.positionLimit': 'Ein Index darf höchstens 10^15 sein.',
  'sequences.error.notArithmetic':
    'Diese Glieder bilden keine arithmetische Folge. Bei gleicher Differenz wäre {{term}}.',
  'sequences.error.notGeometric':
    'Diese Glieder bilden keine geometrische Folge. Bei gleichem Quotienten wäre {{term}}.',
};
