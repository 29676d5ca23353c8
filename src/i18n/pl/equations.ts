import type { equations as english } from '../en/equations';
import type { Translation } from '../types';

export const equations: Translation<typeof english> = {
  'polynomial.unknownInDenominator':
    'Ten kalkulator nie rozwiązuje zadań z niewiadomą w mianowniku.',
  'polynomial.unknownUnderRoot':
    'Ten kalkulator nie rozwiązuje zadań z niewiadomą pod pierwiastkiem ani w potędze ułamkowej.',
  'polynomial.unknownInExponent': 'Ten kalkulator nie rozwiązuje zadań z niewiadomą w wykładniku.',
  'polynomial.zeroExponent': 'Wykładnik przy niewiadomej musi być dodatnią liczbą całkowitą.',
  'polynomial.tooManyTerms':
    'Po wymnożeniu jest za dużo wyrazów. Limit to {{limit}} po każdej stronie.',
  'polynomial.degreeTooHigh':
    'Niewiadoma jest w zbyt wysokiej potędze. Chalkstep rozwiązuje zadania pierwszego i drugiego stopnia.',

  'equations.refusal.noEqualsSign': 'Między stronami równania musi stać znak równości.',
  'equations.refusal.severalSigns': 'Równanie ma jeden znak równości i nie ma znaków nierówności.',
  'equations.refusal.noInequalitySign': 'W nierówności musi być jeden ze znaków <, ≤, > lub ≥.',
  'equations.refusal.inequalitySigns':
    'Nierówność ma jeden lub dwa ze znaków <, ≤, > i ≥, a nie ma znaku równości.',
  'equations.refusal.noUnknown': 'Nie ma tu niewiadomej. Użyj litery, na przykład x.',
  'equations.refusal.severalUnknowns':
    'Ten kalkulator przyjmuje jedną niewiadomą, a tu jest ich więcej: {{letters}}.',
  'equations.refusal.notInXAndY': 'Zapisz równanie tylko za pomocą x i y, bez {{letters}}.',
  'equations.refusal.degree':
    'To wyrażenie ma stopień {{degree}}. Chalkstep rozwiązuje zadania pierwszego i drugiego stopnia.',
  'equations.refusal.doubleNotLinear':
    'Nierówność podwójna musi być liniowa. Rozwiąż każdą z jej części osobno.',
  'equations.refusal.parameterLetters':
    'Zapisz równanie z niewiadomą x i jedną inną literą jako parametrem.',
  'equations.refusal.caseDegree':
    'Przypadki zależą od równania stopnia {{degree}} względem parametru, a takich ten kalkulator nie rozwiązuje.',
  'equations.refusal.notParabola':
    'To nie jest funkcja kwadratowa. Wpisz na przykład y = x² − 2x − 3.',
  'equations.refusal.flatParabola':
    'Dla a = 0 funkcja jest stała, więc jej wykres nie jest parabolą.',
  'equations.refusal.sameX':
    'Punkty {{first}} i {{second}} mają tę samą współrzędną x. Każdy punkt musi mieć inną.',
  'equations.refusal.notLine': 'To nie jest równanie prostej. Wpisz na przykład 2x − 3y = 6.',
  'equations.refusal.zeroLine': 'Gdy A i B są jednocześnie zerami, to nie jest równanie prostej.',
  'equations.refusal.notLinear':
    'To równanie nie jest liniowe: występuje w nim potęga lub iloczyn niewiadomych.',
  'equations.refusal.tooManyInSystem':
    'Ten kalkulator przyjmuje dwie niewiadome, a tu jest ich więcej: {{letters}}.',
  'equations.refusal.tooFewInSystem': 'W układzie muszą być dwie niewiadome, na przykład x i y.',

  'equations.redirect.linear-equation': 'To równanie jest liniowe. Wybierz „Równanie liniowe”.',
  'equations.redirect.quadratic-equation':
    'To równanie jest kwadratowe. Wybierz „Równanie kwadratowe”.',
  'equations.redirect.linear-inequality':
    'Ta nierówność jest liniowa. Wybierz „Nierówność liniowa”.',
  'equations.redirect.quadratic-inequality':
    'Ta nierówność jest kwadratowa. Wybierz „Nierówność kwadratowa”.',
  'equations.redirect.linear-parameter':
    'To równanie jest liniowe względem x i zawiera drugą literę. Wybierz „Równanie liniowe z parametrem”.',
  'equations.redirect.quadratic-parameter':
    'To równanie jest kwadratowe względem x i zawiera drugą literę. Wybierz „Równanie kwadratowe z parametrem”.',
  'equations.redirect.linear-standard-form':
    'To równanie ma dwie niewiadome i opisuje prostą. Wybierz „Prosta w postaci ogólnej”.',
  'equations.redirect.linear-slope-intercept':
    'Ta funkcja jest liniowa. Wybierz „Prosta w postaci kierunkowej”.',
  'equations.redirect.quadratic-standard-form':
    'To równanie ma dwie niewiadome i opisuje parabolę. Wybierz „Parabola w postaci ogólnej”.',
  'equations.redirect.circle-general-form':
    'To równanie ma dwie niewiadome i postać równania okręgu. Wybierz „Okrąg w postaci ogólnej”.',

  'equations.status.noSolution': 'Brak rozwiązań.',
  'equations.status.allReals': 'Rozwiązaniem jest każda liczba rzeczywista.',
  'equations.status.inconsistentSystem': 'Układ jest sprzeczny: nie ma rozwiązań.',
  'equations.status.dependentSystem':
    'Układ jest nieoznaczony. Ma nieskończenie wiele rozwiązań: wszystkie punkty jednej prostej.',
  'equations.status.everyPair': 'Każda para liczb spełnia ten układ.',
  'equations.status.collinearPoints': 'Punkty są współliniowe; taka parabola nie istnieje.',
  'equations.status.levelWithVertex':
    'Punkt leży na wysokości wierzchołka; taka parabola nie istnieje.',
  'equations.status.noRealRoots': 'To równanie nie ma pierwiastków rzeczywistych.',

  'equations.mode.coefficients': 'Współczynniki',
  'equations.mode.text': 'Własny zapis',
  'equations.mode.bothSides': 'Obie strony',
  'equations.mode.vertexPoint': 'Wierzchołek i punkt',
  'equations.mode.threePoints': 'Trzy punkty',
  'equations.mode.pointSlope': 'Punkt i współczynnik',
  'equations.method.substitution': 'Podstawianie',
  'equations.method.elimination': 'Przeciwne współczynniki',
  'equations.method.graph': 'Graficzna',
  'equations.method.determinants': 'Wyznaczniki',
  'equations.method.completingSquare': 'Dopełnianie do kwadratu',
  'equations.method.factoring': 'Rozkład na czynniki',
  'equations.relation.less': 'Mniejsze niż',
  'equations.relation.lessOrEqual': 'Mniejsze lub równe',
  'equations.relation.greater': 'Większe niż',
  'equations.relation.greaterOrEqual': 'Większe lub równe',

  'equations.label.coefficient': 'Współczynnik',
  'equations.label.relation': 'Znak nierówności',
  'equations.label.equation': 'Równanie',
  'equations.label.inequality': 'Nierówność',
  'equations.label.parameterEquation': 'Równanie z x i parametrem',
  'equations.label.function': 'Funkcja',
  'equations.label.firstEquation': 'Pierwsze równanie',
  'equations.label.secondEquation': 'Drugie równanie',
  'equations.label.firstUnknown': 'Pierwsza niewiadoma',
  'equations.label.secondUnknown': 'Druga niewiadoma',
  'equations.label.point': 'Punkt',
  'equations.label.vertexCoordinate': 'Współrzędna wierzchołka',
  'equations.label.solution': 'Rozwiązanie',
  'equations.label.root': 'Miejsce zerowe',
  'equations.label.solutions': 'Rozwiązania',
  'equations.label.zeros': 'Miejsca zerowe',
  'equations.label.standardForm': 'Postać ogólna',
  'equations.label.vertexForm': 'Postać kanoniczna',
  'equations.label.factoredForm': 'Postać iloczynowa',
  'equations.label.line': 'Prosta',
  'equations.label.xIntercept': 'Przecięcie z osią x',
  'equations.label.yIntercept': 'Przecięcie z osią y',
  'equations.label.monotonicity': 'Monotoniczność',
  'equations.label.increasing': 'Rosnąca',
  'equations.label.decreasing': 'Malejąca',
  'equations.label.constant': 'Stała',
  'equations.label.positive': 'Wartości dodatnie',
  'equations.label.negative': 'Wartości ujemne',
  'equations.label.range': 'Zbiór wartości',
  'equations.label.discriminant': 'Wyróżnik (delta)',
  'equations.label.vertex': 'Wierzchołek',
  'equations.label.slope': 'Współczynnik kierunkowy',

  'equations.case.two': 'Dwa rozwiązania',
  'equations.case.one': 'Jedno rozwiązanie',
  'equations.case.none': 'Brak rozwiązań',
  'equations.case.infinite': 'Nieskończenie wiele rozwiązań',
  'equations.where.positive': 'wartości dodatnie dla',
  'equations.where.negative': 'wartości ujemne dla',
  'equations.where.increasing': 'rosnąca dla',
  'equations.where.decreasing': 'malejąca dla',
  'equations.value.noFactoredForm': 'nie istnieje, bo nie ma miejsc zerowych',
  'equations.value.alongAxis': 'każdy punkt, bo prosta pokrywa się z tą osią',
  'equations.value.parallelToAxis': 'brak, bo prosta jest równoległa do tej osi',
  'equations.value.verticalSlope': 'nie istnieje, bo prosta jest pionowa',

  'equations.move.simplifyTerms': 'Uporządkuj liczby i znaki w każdym wyrazie.',
  'equations.move.clearFractions': 'Pomnóż obie strony przez {{factor}}, aby pozbyć się ułamków.',
  'equations.move.expandSquare_one':
    'Zastosuj wzór skróconego mnożenia: kwadrat pierwszego wyrazu, podwojony iloczyn obu wyrazów i kwadrat drugiego.',
  'equations.move.expandSquare_few':
    'Do każdego kwadratu zastosuj wzór skróconego mnożenia: kwadrat pierwszego wyrazu, podwojony iloczyn obu wyrazów i kwadrat drugiego.',
  'equations.move.expandSquare_many':
    'Do każdego kwadratu zastosuj wzór skróconego mnożenia: kwadrat pierwszego wyrazu, podwojony iloczyn obu wyrazów i kwadrat drugiego.',
  'equations.move.expandSquare_other':
    'Do każdego kwadratu zastosuj wzór skróconego mnożenia: kwadrat pierwszego wyrazu, podwojony iloczyn obu wyrazów i kwadrat drugiego.',
  'equations.move.expandPower':
    'Potęga nawiasu to nawias mnożony przez siebie. Wykonaj to mnożenie.',
  'equations.move.multiplyBrackets':
    'Wymnóż nawiasy: każdy wyraz jednego czynnika przez każdy wyraz drugiego.',
  'equations.move.multiplyOut_one': 'Wymnóż nawias.',
  'equations.move.multiplyOut_few': 'Wymnóż nawiasy.',
  'equations.move.multiplyOut_many': 'Wymnóż nawiasy.',
  'equations.move.multiplyOut_other': 'Wymnóż nawiasy.',
  'equations.move.dropAfterMinus_one':
    'Opuść nawias. Minus przed nim zmienia wszystkie znaki w środku.',
  'equations.move.dropAfterMinus_few':
    'Opuść nawiasy. Minus przed nawiasem zmienia wszystkie znaki w środku.',
  'equations.move.dropAfterMinus_many':
    'Opuść nawiasy. Minus przed nawiasem zmienia wszystkie znaki w środku.',
  'equations.move.dropAfterMinus_other':
    'Opuść nawiasy. Minus przed nawiasem zmienia wszystkie znaki w środku.',
  'equations.move.dropBracket_one': 'Nawias nie jest przez nic mnożony, więc po prostu go opuść.',
  'equations.move.dropBracket_few': 'Nawiasy nie są przez nic mnożone, więc po prostu je opuść.',
  'equations.move.dropBracket_many': 'Nawiasy nie są przez nic mnożone, więc po prostu je opuść.',
  'equations.move.dropBracket_other': 'Nawiasy nie są przez nic mnożone, więc po prostu je opuść.',
  'equations.move.combine': 'Zredukuj wyrazy podobne.',
  'equations.move.combineInBrackets': 'Zredukuj wyrazy podobne w nawiasach.',
  'equations.move.simplifyInner':
    'Licz od środka na zewnątrz. Najpierw uprość osobno wyrażenie w wewnętrznym nawiasie.',
  'equations.move.simplifyNext': 'Tak samo uprość wyrażenie w kolejnym nawiasie.',
  'equations.move.putInnerBack': 'Wstaw uproszczone wyrażenie z powrotem na jego miejsce.',
  'equations.move.sort': 'Uporządkuj wyrazy.',
  'equations.move.swap': 'Zamień strony miejscami, aby mieć {{term}} po lewej.',
  'equations.move.swapInequality':
    'Zamień strony miejscami, aby mieć {{term}} po lewej. Znak nierówności odwraca się razem z nimi.',
  'equations.move.separate':
    'Przenieś wyrazy z {{unknown}} na lewą stronę, a liczby na prawą. Przenoszony wyraz zmienia znak.',
  'equations.move.separateFromOthers':
    'Przenieś wyrazy z {{unknown}} na lewą stronę, a pozostałe na prawą. Przenoszony wyraz zmienia znak.',
  'equations.move.lettersLeft':
    'Przenieś niewiadome na lewą stronę, a liczby na prawą. Przenoszony wyraz zmienia znak.',
  'equations.move.allLeft':
    'Przenieś wszystkie wyrazy na lewą stronę, aby po prawej zostało zero. Przenoszony wyraz zmienia znak.',
  'equations.move.divide':
    'Podziel obie strony przez {{divisor}}, czyli przez współczynnik przy {{term}}.',
  'equations.move.divideByPositive':
    'Podziel obie strony przez {{divisor}}. Dzielenie przez liczbę dodatnią nie zmienia zwrotu nierówności.',
  'equations.move.divideByNegative':
    'Podziel obie strony przez {{divisor}}. Dzielenie przez liczbę ujemną zmienia zwrot nierówności.',
  'equations.move.multiplyToWhole':
    'Pomnóż obie strony przez {{factor}}, aby otrzymać jak najprostsze współczynniki.',
  'equations.move.reduce': 'Podziel obie strony przez wspólny czynnik {{divisor}}.',
  'equations.move.negate': 'Zmień znak każdego wyrazu, aby pierwszy był dodatni.',
  'equations.move.alreadySolved': 'Niewiadoma {{unknown}} jest już wyznaczona.',
  'equations.cancel.add.left': 'Dodaj {{term}} do obu stron, aby ten wyraz zniknął z lewej strony.',
  'equations.cancel.add.right':
    'Dodaj {{term}} do obu stron, aby ten wyraz zniknął z prawej strony.',
  'equations.cancel.add.middle':
    'Dodaj {{term}} do wszystkich trzech części, aby ten wyraz zniknął ze środkowej.',
  'equations.cancel.subtract.left':
    'Odejmij {{term}} od obu stron, aby ten wyraz zniknął z lewej strony.',
  'equations.cancel.subtract.right':
    'Odejmij {{term}} od obu stron, aby ten wyraz zniknął z prawej strony.',
  'equations.cancel.subtract.middle':
    'Odejmij {{term}} od wszystkich trzech części, aby ten wyraz zniknął ze środkowej.',
  'equations.double.clearFractions':
    'Pomnóż wszystkie trzy części przez {{factor}}, aby pozbyć się ułamków.',
  'equations.double.divideByPositive':
    'Podziel wszystkie trzy części przez {{divisor}}. Dzielenie przez liczbę dodatnią nie zmienia zwrotu nierówności.',
  'equations.double.divideByNegative':
    'Podziel wszystkie trzy części przez {{divisor}}. Dzielenie przez liczbę ujemną zmienia zwrot obu nierówności.',
  'equations.double.reverse':
    'Odczytaj nierówność od prawej do lewej, czyli w kolejności rosnącej.',
  'equations.double.split':
    'Nierówność podwójna to dwie nierówności, które muszą zachodzić jednocześnie. Rozwiąż je po kolei.',
  'equations.double.inFirst': 'Pierwsza nierówność. {{sentence}}',
  'equations.double.inSecond': 'Druga nierówność. {{sentence}}',
  'equations.double.overlap':
    'Zapisz jako przedział liczby spełniające oba warunki. Nawias kwadratowy oznacza, że koniec należy do przedziału, a okrągły, że nie należy.',
  'equations.double.noOverlap': 'Żadna liczba nie spełnia obu warunków jednocześnie.',
  'equations.linear.interval':
    'Zapisz te liczby jako przedział. Nawias kwadratowy oznacza, że koniec należy do przedziału, a okrągły, że nie należy.',
  'equations.linear.alwaysTrue':
    'Niewiadoma {{unknown}} zniknęła i zostało zdanie prawdziwe. Pasuje więc każda wartość {{unknown}}.',
  'equations.linear.neverTrue':
    'Niewiadoma {{unknown}} zniknęła i została sprzeczność. Nie pasuje więc żadna wartość {{unknown}}.',
  'equations.check': 'Sprawdzenie: podstaw {{value}} w miejsce {{unknown}}. Obie strony są równe.',

  'equations.discriminant.coefficients': 'Odczytaj współczynniki razem z ich znakami.',
  'equations.discriminant.compute': 'Wyróżnik (delta) mówi, ile jest pierwiastków rzeczywistych.',
  'equations.discriminant.negative':
    'Wyróżnik jest ujemny i nie da się go spierwiastkować, więc nie ma pierwiastków rzeczywistych.',
  'equations.discriminant.zero': 'Wyróżnik jest równy zeru, więc jest jeden pierwiastek podwójny.',
  'equations.discriminant.firstRoot':
    'Wyróżnik jest dodatni, więc są dwa pierwiastki. Oblicz pierwszy ze wzoru.',
  'equations.discriminant.secondRoot':
    'Ten sam wzór z przeciwnym znakiem przed pierwiastkiem z delty daje drugie rozwiązanie.',
  'equations.discriminant.stableRoot':
    'Dla tego z dwóch pierwiastków zwykły wzór odejmuje prawie równe liczby i traci dokładność. Ta postać wzoru jej nie traci.',
  'equations.discriminant.vertex': 'Z tych samych liczb obliczysz wierzchołek paraboli.',
  'equations.discriminant.complexPair':
    'W zbiorze liczb zespolonych, gdzie {{rule}}, równanie ma tę parę pierwiastków.',
  'equations.square.alreadyPerfect':
    'Lewa strona pasuje do wzoru skróconego mnożenia: skrajne wyrazy to kwadraty, a środkowy to podwojony iloczyn ich podstaw.',
  'equations.square.complete':
    'Połowa współczynnika przy {{unknown}} to {{half}}. Dodaj {{square}} do obu stron, aby dopełnić do kwadratu.',
  'equations.square.write': 'Zwiń lewą stronę do kwadratu ze wzoru skróconego mnożenia.',
  'equations.square.negative':
    'Kwadrat liczby rzeczywistej nigdy nie jest ujemny, więc nie ma pierwiastków rzeczywistych.',
  'equations.square.unstable':
    'Przy tych liczbach dopełnianie do kwadratu traci dokładność przez zaokrąglenia. Licz dalej za pomocą wyróżnika.',
  'equations.square.zero':
    'Kwadrat wyrażenia jest równy zeru tylko wtedy, gdy to wyrażenie jest równe zeru.',
  'equations.square.takeRoot':
    'Spierwiastkuj obie strony. Liczby przeciwne mają ten sam kwadrat, więc uwzględnij oba znaki.',
  'equations.alternatives.move':
    'W każdym równaniu przenieś liczbę na prawą stronę ze zmienionym znakiem.',
  'equations.alternatives.divide': 'Podziel każde równanie przez współczynnik przy {{unknown}}.',
  'equations.factoring.impossible':
    'Lewej strony nie da się rozłożyć na czynniki o wymiernych współczynnikach, więc licz dalej za pomocą wyróżnika.',
  'equations.factoring.commonUnknown':
    'Oba wyrazy zawierają {{unknown}}, więc wyłącz ten czynnik przed nawias.',
  'equations.factoring.differenceOfSquares':
    'Różnica kwadratów dwóch wyrażeń to iloczyn ich sumy i różnicy.',
  'equations.factoring.findPair':
    'Poszukaj dwóch liczb o iloczynie {{product}} i sumie {{sum}}. Są to {{first}} i {{second}}. Każda trafia do jednego czynnika.',
  'equations.factoring.split':
    'Iloczyn skrajnych współczynników to {{product}}. Dwie liczby o takim iloczynie i sumie {{sum}} to {{first}} i {{second}}. Za ich pomocą rozbij środkowy wyraz.',
  'equations.factoring.group':
    'Wyłącz wspólny czynnik z dwóch pierwszych wyrazów i osobno z dwóch ostatnich.',
  'equations.factoring.commonBracket':
    'W obu częściach jest ten sam nawias, więc wyłącz go jako wspólny czynnik.',
  'equations.factoring.zeroProduct':
    'Iloczyn jest równy zeru tylko wtedy, gdy któryś z czynników jest równy zeru.',

  'equations.opening.upward.crosses':
    'Współczynnik przy {{square}} jest dodatni, więc ramiona paraboli są skierowane w górę. Między miejscami zerowymi leży ona pod osią, a na zewnątrz nich nad osią.',
  'equations.opening.upward.touches':
    'Współczynnik przy {{square}} jest dodatni, więc ramiona paraboli są skierowane w górę. Dotyka ona osi w miejscu zerowym, a poza nim leży nad osią.',
  'equations.opening.upward.misses':
    'Współczynnik przy {{square}} jest dodatni, więc ramiona paraboli są skierowane w górę. Nie ma miejsc zerowych, więc cała leży nad osią.',
  'equations.opening.downward.crosses':
    'Współczynnik przy {{square}} jest ujemny, więc ramiona paraboli są skierowane w dół. Między miejscami zerowymi leży ona nad osią, a na zewnątrz nich pod osią.',
  'equations.opening.downward.touches':
    'Współczynnik przy {{square}} jest ujemny, więc ramiona paraboli są skierowane w dół. Dotyka ona osi w miejscu zerowym, a poza nim leży pod osią.',
  'equations.opening.downward.misses':
    'Współczynnik przy {{square}} jest ujemny, więc ramiona paraboli są skierowane w dół. Nie ma miejsc zerowych, więc cała leży pod osią.',
  'equations.inequality.findZeros':
    'Lewa strona może zmienić znak tylko tam, gdzie jest równa zeru, więc najpierw znajdź jej miejsca zerowe.',
  'equations.inequality.above':
    'Lewa strona ma być dodatnia, więc wybierz liczby, dla których parabola leży nad osią.',
  'equations.inequality.onOrAbove':
    'Lewa strona ma być dodatnia lub równa zeru, więc wybierz liczby, dla których parabola leży nad osią lub na niej.',
  'equations.inequality.below':
    'Lewa strona ma być ujemna, więc wybierz liczby, dla których parabola leży pod osią.',
  'equations.inequality.onOrBelow':
    'Lewa strona ma być ujemna lub równa zeru, więc wybierz liczby, dla których parabola leży pod osią lub na niej.',

  'equations.parameter.factorOut': 'Wyłącz {{x}} przed nawias, aby zobaczyć współczynnik.',
  'equations.parameter.factorOutPowers':
    'Wyłącz przed nawias każdą potęgę {{x}}, aby zobaczyć jej współczynnik.',
  'equations.parameter.coefficientZeros':
    'Nie wolno dzielić przez zero, więc najpierw znajdź wartości {{parameter}}, dla których współczynnik przy {{x}} jest równy zeru.',
  'equations.parameter.divide':
    'Dla pozostałych wartości {{parameter}} podziel przez współczynnik przy {{x}}. Otrzymasz dokładnie jedno rozwiązanie.',
  'equations.parameter.neverZero':
    'Współczynnik przy {{x}} nie jest zerem dla żadnej wartości {{parameter}}, więc dzielenie przez niego zawsze daje dokładnie jedno rozwiązanie.',
  'equations.parameter.alreadySolved':
    'To daje dokładnie jedno rozwiązanie dla każdej wartości {{parameter}}.',
  'equations.parameter.withoutX':
    'Równanie nie zależy od {{x}}. Dla tych wartości {{parameter}} spełnia je każda liczba {{x}}, a dla pozostałych jest sprzeczne.',
  'equations.parameter.linearCase.one':
    'Dla {{condition}} równanie jest liniowe i ma jedno rozwiązanie.',
  'equations.parameter.linearCase.none':
    'Dla {{condition}} równanie jest sprzeczne: nie spełnia go żadna liczba {{x}}.',
  'equations.parameter.linearCase.infinite':
    'Dla {{condition}} równanie jest tożsamościowe: spełnia je każda liczba {{x}}, więc ma nieskończenie wiele rozwiązań.',
  'equations.parameter.leadingZeros':
    'Gdy współczynnik przy {{square}} jest równy zeru, równanie nie jest kwadratowe. Najpierw znajdź takie wartości {{parameter}}.',
  'equations.parameter.discriminantZeros':
    'Wyróżnik może zmienić znak tylko tam, gdzie jest równy zeru. Znajdź takie wartości {{parameter}}. W każdym z powstałych przedziałów sprawdź znak dla jednej liczby.',
  'equations.parameter.twoRoots':
    'Gdy równanie jest kwadratowe, a wyróżnik dodatni, wzory na pierwiastki dają dwa rozwiązania.',
  'equations.parameter.doubleRoot':
    'Gdy równanie jest kwadratowe, a wyróżnik równy zeru, wzór na pierwiastek daje jedno rozwiązanie.',
  'equations.parameter.noRoots': 'Gdy wyróżnik jest ujemny, nie ma rozwiązań rzeczywistych.',

  'equations.function.toStandardForm': 'Przejście do postaci ogólnej. {{sentence}}',
  'equations.function.toSlopeForm': 'Przejście do postaci kierunkowej. {{sentence}}',
  'equations.parabola.zerosFromFactors':
    'W miejscach zerowych funkcja ma wartość zero. Odczytasz je z postaci iloczynowej.',
  'equations.parabola.factoredForm': 'Znając miejsca zerowe, zapisz postać iloczynową.',
  'equations.parabola.readVertex':
    'Funkcja jest dana w postaci kanonicznej {{pattern}}, więc odczytaj z niej wierzchołek.',
  'equations.parabola.vertexX':
    'Wierzchołek leży na osi symetrii paraboli. Stąd wynika jego pierwsza współrzędna.',
  'equations.parabola.vertexY': 'Druga współrzędna to wartość funkcji dla tego argumentu.',
  'equations.parabola.vertexForm': 'Znając wierzchołek, zapisz postać kanoniczną.',
  'equations.parabola.yIntercept':
    'Wykres przecina oś pionową tam, gdzie {{variable}} równa się zero. Z postaci ogólnej zostaje wtedy tylko wyraz wolny.',
  'equations.parabola.fromVertex':
    'Współrzędne wierzchołka to {{p}} i {{q}}. Punkt {{P}} leży na paraboli, więc spełnia jej równanie w postaci kanonicznej.',
  'equations.parabola.solveForA': 'Wyznacz stąd współczynnik {{a}}.',
  'equations.parabola.threeConditions':
    'Każdy z punktów leży na paraboli, więc podstaw jego współrzędne do wzoru {{pattern}}.',
  'equations.parabola.eliminateConstant':
    'Odejmij pierwsze równanie od dwóch pozostałych. Zostaną dwa równania bez {{c}}.',
  'equations.parabola.findConstant':
    'Znając {{a}} oraz {{b}}, oblicz {{c}} z równania dla punktu {{A}}.',
  'equations.parabola.writeEquation': 'Zapisz równanie paraboli z tymi wartościami.',
  'equations.monotonicity.upward':
    'Gdy ramiona paraboli są skierowane w górę, funkcja maleje do wierzchołka, a potem rośnie.',
  'equations.monotonicity.downward':
    'Gdy ramiona paraboli są skierowane w dół, funkcja rośnie do wierzchołka, a potem maleje.',
  'equations.range.upward':
    'Wierzchołek to najniższy punkt wykresu, więc funkcja przyjmuje wszystkie wartości od niego w górę.',
  'equations.range.downward':
    'Wierzchołek to najwyższy punkt wykresu, więc funkcja przyjmuje wszystkie wartości od niego w dół.',
  'equations.line.pointSlope':
    'Od punktu {{P}} do każdego innego punktu prostej przyrost w pionie to współczynnik kierunkowy razy przyrost w poziomie. Podstaw punkt i współczynnik.',
  'equations.line.readSlope':
    'W postaci kierunkowej liczba przy {{variable}} to współczynnik kierunkowy {{m}}. Wyraz wolny {{b}} wskazuje, gdzie prosta przecina oś pionową.',
  'equations.line.increasing':
    'Współczynnik kierunkowy jest dodatni, więc prosta wznosi się od lewej do prawej: funkcja jest rosnąca.',
  'equations.line.decreasing':
    'Współczynnik kierunkowy jest ujemny, więc prosta opada od lewej do prawej: funkcja jest malejąca.',
  'equations.line.constant':
    'Współczynnik kierunkowy jest równy zeru, więc prosta jest pozioma: funkcja jest stała.',
  'equations.line.vertical':
    'Wszystkie punkty tej prostej mają tę samą współrzędną {{variable}}, więc jest ona pionowa. Nie ma współczynnika kierunkowego i nie jest wykresem funkcji.',
  'equations.line.xIntercept': 'Prosta przecina oś poziomą tam, gdzie {{output}} równa się zero.',

  'equations.system.inFirst': 'Pierwsze równanie. {{sentence}}',
  'equations.system.inSecond': 'Drugie równanie. {{sentence}}',
  'equations.system.fromLines':
    'Punkt wspólny prostych spełnia oba równania, więc rozwiąż układ tych równań.',
  'equations.system.putIntoFirst':
    'Podstaw {{value}} w miejsce {{letter}} w pierwszym równaniu, aby obliczyć {{unknown}}.',
  'equations.system.putIntoSecond':
    'Podstaw {{value}} w miejsce {{letter}} w drugim równaniu, aby obliczyć {{unknown}}.',
  'equations.system.alwaysTrue':
    'Niewiadome zniknęły i została równość prawdziwa. Równania są więc równoważne: każde rozwiązanie jednego spełnia też drugie.',
  'equations.system.neverTrue':
    'Niewiadome zniknęły i została równość fałszywa. Równania są więc ze sobą sprzeczne.',
  'equations.system.falseEquation':
    'Jedno z równań nie zawiera niewiadomych i jest fałszywe, więc nie spełnia go żadna para liczb.',
  'equations.system.trueEquation':
    'Prawdziwa równość bez niewiadomych zachodzi dla każdej pary liczb, więc niczego nie wyklucza.',
  'equations.system.unstable':
    'Przy tych liczbach wybrana metoda traci dokładność przez zaokrąglenia. Metoda wyznaczników jej nie traci.',
  'equations.system.checkFirst':
    'Sprawdzenie: podstaw obie wartości do pierwszego równania. Obie strony są równe.',
  'equations.system.checkSecond': 'Tak samo sprawdź drugie równanie.',
  'equations.substitution.choose':
    'Z niego najłatwiej wyznaczyć jedną z niewiadomych: {{unknown}}.',
  'equations.substitution.putBack':
    'Podstaw {{value}} w miejsce {{unknown}} we wzorze na {{letter}}.',
  'equations.graph.plot': 'Spełniają je te dwa punkty. Zaznacz je i poprowadź przez nie prostą.',
  'equations.graph.read':
    'Punkt przecięcia leży na obu prostych, więc spełnia oba równania. Odczytaj go z wykresu.',
  'equations.graph.offGrid':
    'Punkt przecięcia prostych spełnia oba równania. Nie jest punktem kratowym, więc dokładne wartości trzeba obliczyć.',
  'equations.graph.parallel': 'Proste są równoległe, więc nie mają punktów wspólnych.',
  'equations.graph.identical':
    'Oba równania opisują tę samą prostą, więc każdy jej punkt jest rozwiązaniem układu.',
  'equations.determinants.main':
    'Współczynniki przy niewiadomych tworzą wyznacznik główny. Pomnóż liczby na każdej przekątnej i odejmij iloczyny.',
  'equations.determinants.replace':
    'Zastąp kolumnę współczynników przy {{unknown}} prawymi stronami równań.',
  'equations.determinants.divide':
    'Wyznacznik główny jest różny od zera, więc oblicz {{unknown}} ze wzoru Cramera.',
  'equations.determinants.allZero':
    'Wszystkie trzy wyznaczniki są równe zeru, więc równania są równoważne.',
  'equations.determinants.onlyMainZero':
    'Wyznacznik główny jest równy zeru, a jeden z pozostałych nie, więc układ jest sprzeczny.',
  'equations.elimination.notNeeded':
    'W jednym z równań jest tylko jedna niewiadoma, więc nie trzeba niczego redukować. Zacznij od tego równania.',
  'equations.elimination.scaleFirst':
    'Pomnóż pierwsze równanie przez {{first}}, aby współczynniki przy {{letter}} były przeciwne lub równe.',
  'equations.elimination.scaleSecond':
    'Pomnóż drugie równanie przez {{second}}, aby współczynniki przy {{letter}} były przeciwne lub równe.',
  'equations.elimination.scaleBoth':
    'Pomnóż pierwsze równanie przez {{first}}, a drugie przez {{second}}, aby współczynniki przy {{letter}} były przeciwne lub równe.',
  'equations.elimination.add':
    'Współczynniki przy {{letter}} są przeciwne, więc dodaj równania stronami, a te wyrazy się zredukują.',
  'equations.elimination.subtract':
    'Współczynniki przy {{letter}} są równe, więc odejmij drugie równanie od pierwszego, a te wyrazy się zredukują.',
};
