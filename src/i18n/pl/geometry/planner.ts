import type { planner as english } from '../../en/geometry/planner';
import type { Translation } from '../../types';

export const planner: Translation<typeof english> = {
  'planner.mode.symbols': '{{symbols}}',
  'planner.step.solveFor': 'Wyznacz stąd {{symbol}}.',
  'planner.step.positiveRoot':
    'Wyznacz stąd {{symbol}}. Przed pierwiastkiem może stać plus lub minus; wybierz plus.',
  'planner.step.negativeRoot':
    'Wyznacz stąd {{symbol}}. Przed pierwiastkiem może stać plus lub minus; wybierz minus.',
  'planner.step.angleFromRatio': 'Wyznacz kąt, znając wartość {{ratio}}.',
  'planner.step.obtuseSine': 'Kąty przyległe mają ten sam sinus. Wybierz kąt rozwarty.',
  'planner.step.obtuseTangent': 'Tangens jest ujemny, więc kąt jest rozwarty.',
  'planner.step.cofunction':
    'Kwadraty sinusa i cosinusa dają w sumie 1. Dzięki temu wartość pozostaje dokładna.',
  'planner.step.obtuseCosine':
    'Kwadraty sinusa i cosinusa dają w sumie 1. Kąt jest rozwarty, więc jego cosinus jest ujemny.',
  'planner.step.putInValues': 'Podstaw dane. Jedyną niewiadomą zostaje {{symbol}}.',
  'planner.step.putInAll':
    'Podstaw wszystko, co już masz, tak aby jedyną niewiadomą zostało {{symbol}}.',
  'planner.step.isolate': 'Przekształcaj równanie, aż po jednej stronie zostanie samo {{symbol}}.',
  'planner.step.squareAndIsolate':
    'Podnieś obie strony do kwadratu i przekształcaj, aż zostanie samo {{symbol}}.',
  'planner.step.collect':
    'Pozbądź się nawiasów i ułamków, a potem przenieś wszystkie wyrazy na jedną stronę.',
  'planner.step.squareAndCollect':
    'Podnieś obie strony do kwadratu, wymnóż i przenieś wszystkie wyrazy na jedną stronę.',
  'planner.step.discriminant':
    'To równanie kwadratowe z niewiadomą {{symbol}}. Oblicz jego wyróżnik (deltę).',
  'planner.step.quadraticPlus':
    'Zastosuj wzór na pierwiastek równania kwadratowego ze znakiem plus.',
  'planner.step.quadraticMinus':
    'Zastosuj wzór na pierwiastek równania kwadratowego ze znakiem minus.',
  'planner.step.takeRoot': 'Oblicz pierwiastek. Długość jest dodatnia.',
  'planner.step.numeric':
    'Tego równania nie da się rozwiązać zwykłymi wzorami, więc rozwiąż je numerycznie: przybliżaj wartość, aż obie strony będą równe.',
  'planner.step.numericExact':
    'Tego równania nie da się rozwiązać zwykłymi wzorami, więc rozwiąż je numerycznie. Podstawienie pokazuje, że wynik jest dokładny.',
  'planner.step.roundCount': 'Dane są zaokrąglone, więc weź najbliższą liczbę całkowitą.',
  'planner.step.drop': 'Druga wartość, {{result}}, nie spełnia warunków zadania, więc ją odrzuć.',
  'planner.step.dropByRule': 'Odrzuć drugą wartość, {{result}}. {{reason}}',
  'planner.step.dropSwapped':
    'Druga wartość, {{result}}, daje tę samą figurę z zamienionymi oznaczeniami.',
  'planner.error.positive': 'Wpisz wartość większą od 0.',
  'planner.error.count': 'Wpisz liczbę całkowitą nie mniejszą niż 1.',
  'planner.error.angle': 'Wpisz kąt większy niż {{min}} i mniejszy niż {{max}}.',
  'planner.error.derivedPositive':
    'Taka figura nie istnieje. Z danych wynika, że {{result}}, a ta wartość musi być większa od 0.',
  'planner.error.derivedCount':
    'Taka figura nie istnieje. Z danych wynika, że {{result}}, a to musi być liczba całkowita.',
  'planner.error.derivedAngle':
    'Taka figura nie istnieje. Z danych wynika, że {{result}}, a ten kąt musi być większy niż {{min}} i mniejszy niż {{max}}.',
  'planner.error.ratio':
    'Z danych wynika, że {{result}}, ale sinus i cosinus nigdy nie są większe od 1 ani mniejsze od −1.',
  'planner.error.noRoot':
    'Taka figura nie istnieje. Przy tych danych żadna dopuszczalna wartość {{symbol}} nie spełnia równania {{formula}}.',
  'planner.error.tooThin':
    'Z danych wynika, że {{result}}, więc figura jest zupełnie spłaszczona lub zbyt wąska do obliczeń.',
  'planner.error.contradiction': 'Te dane są sprzeczne: nie spełniają równości {{formula}}.',
  'planner.error.clash': 'To nie zgadza się z pozostałymi danymi, z których wynika, że {{result}}.',
  'figure.error.addOneOf': 'Za mało danych. Podaj jedną z tych wielkości: {{symbols}}.',
  'figure.error.addMore': 'Za mało danych. Wpisz więcej wartości.',
  'figure.note.addOneOf':
    'Te dane nie wyznaczają całej figury. Wystarczy jeszcze jedna z tych wielkości: {{symbols}}.',
  'figure.note.addMore':
    'Te dane nie wyznaczają całej figury. Do obliczenia reszty potrzeba ich więcej.',
  'figure.note.agrees':
    'Z pozostałych danych wynika, że {{result}}, co zgadza się z wpisaną wartością.',
  'figure.note.pi': 'W obliczeniach przyjęto {{value}} zamiast {{pi}}, zgodnie z Ustawieniami.',
};
