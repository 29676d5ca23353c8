import type { tutor as english } from '../en/tutor';
import type { Translation } from '../types';

export const tutor: Translation<typeof english> = {
  'check.title': 'Sprawdź wynik',
  'check.whichAnswer': 'Co chcesz sprawdzić?',
  'check.answerName': '{{label}} {{symbol}}',
  'check.yourAnswer': 'Twój wynik',
  'check.submit': 'Sprawdź',
  'check.claim.noSolution': 'Brak rozwiązań',
  'check.claim.infinite': 'Nieskończenie wiele',
  'check.heading.correct': 'Dobrze!',
  'check.heading.incorrect': 'Jeszcze nie to',
  'check.walkThrough': 'Krok po kroku',
  'check.showSolution': 'Pokaż rozwiązanie',
  'check.format.number': 'Wpisz dokładną wartość lub przybliżenie dziesiętne.',
  'check.format.roots': 'Wpisz wszystkie rozwiązania w dowolnej kolejności, oddzielone średnikami.',
  'check.format.tuple': 'Wpisz współrzędne w postaci {{example}}.',
  'check.format.points': 'Wpisz każdy punkt w postaci {{example}}, w dowolnej kolejności.',
  'check.format.equation': 'Wpisz równanie z {{x}} i {{y}} w dowolnej postaci.',
  'check.format.template': 'Wpisz wynik w postaci {{example}}.',
  'check.format.set': 'Wpisz przedziały albo nierówność z samą niewiadomą po jednej stronie.',
  'check.format.factors': 'Wpisz iloczyn liczb pierwszych.',
  'check.format.expression': 'Wpisz wyrażenie, w którym jedyną literą jest {{variable}}.',
  'check.issue.unsolved': 'Przekształcaj dalej, aż po jednej stronie zostanie sama niewiadoma.',
  'check.issue.endOrder':
    'Lewy koniec przedziału musi być mniejszy od prawego. Sprawdź kolejność i znaki.',
  'check.issue.closedInfinity':
    'Nieskończoność nie jest liczbą, więc przedział jest z tej strony zawsze otwarty.',
  'check.match.exact': 'Twój wynik zgadza się dokładnie. Brawo!',
  'check.match.rounded': 'Twój wynik zgadza się z dokładnością do wpisanych cyfr.',
  'check.match.wrongForm':
    'To zapis równoważny, ale jeszcze nie w tej postaci. Przekształcaj dalej.',
  'check.match.wrongUnit':
    'Liczba wygląda dobrze, ale jednostka do niej nie pasuje. Sprawdź jednostkę.',
  'check.match.overRounded':
    'Bardzo blisko, ale to zbyt duże zaokrąglenie. Podaj dokładną wartość.',
  'check.match.nearMiss': 'Bardzo blisko. Oblicz dokładną wartość.',
  'check.match.roundingError': 'Bardzo blisko. Sprawdź zaokrąglenie ostatniej cyfry.',
  'check.match.wrongSign': 'Prawie: liczby się zgadzają, ale znak nie. Sprawdź każdy minus.',
  'check.match.swappedOrder': 'Liczby są dobre, ale w złej kolejności.',
  'check.match.wrongConjunction':
    'Każda część się zgadza. Czy rozwiązanie musi spełniać oba warunki („i”), czy wystarczy jeden („lub”)?',
  'check.match.wrongEnds': 'Już prawie. Sprawdź, które końce przedziałów należą do zbioru.',
  'check.match.oppositeSet':
    'Końce przedziałów są dobre, ale zbiór leży po ich drugiej stronie. Sprawdź zwrot nierówności.',
  'check.match.notPrime':
    'Iloczyn się zgadza, ale nie każdy czynnik jest liczbą pierwszą. Rozkładaj dalej.',
  'check.match.parallelLine':
    'Kierunek jest dobry, ale twoja prosta biegnie obok właściwej. Sprawdź wyraz wolny.',
  'check.match.wrongRadius':
    'Środek się zgadza. Sprawdź promień i pamiętaj, że jest podniesiony do kwadratu.',
  'check.match.missingItem': 'To jedno z dwóch rozwiązań. Znajdziesz drugie?',
  'check.match.extraItem':
    'Masz dobry wynik, ale też coś, co nie pasuje. Podstaw każdą wartość, a zobaczysz, która to.',
  'check.match.partlyRight': 'Część się zgadza. Przyjrzyj się jeszcze reszcie.',
  'check.match.wrong':
    'Każdemu się zdarza. Spróbuj jeszcze raz albo przejdź zadanie krok po kroku.',
  'check.otherSolution': 'To zadanie ma jeszcze jedno rozwiązanie. Znajdziesz je?',
  'check.otherPi':
    'W twoich obliczeniach jest {{typedPi}}, a Chalkstep przyjmuje {{settingPi}}, więc jego wynik trochę się różni. Możesz to zmienić w Ustawieniach.',
};
