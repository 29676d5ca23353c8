import type { analytic as english } from '../en/analytic';
import type { Translation } from '../types';

export const analytic: Translation<typeof english> = {
  'analytic.mode.coordinates': 'Współrzędne',
  'analytic.mode.bothEnds': 'Oba końce',
  'analytic.mode.endpoint': 'Koniec i środek',
  'analytic.mode.general': 'Postać ogólna',
  'analytic.mode.text': 'Wpisane równanie',
  'analytic.mode.slope': 'Postać kierunkowa',
  'analytic.mode.points': 'Dwa punkty',

  'analytic.label.line': 'Prosta',
  'analytic.label.circle': 'Okrąg',
  'analytic.label.firstCircle': 'Pierwszy okrąg',
  'analytic.label.secondCircle': 'Drugi okrąg',
  'analytic.label.midpoint': 'Środek odcinka',
  'analytic.label.center': 'Środek',
  'analytic.label.radius': 'Promień',
  'analytic.label.vertex': 'Wierzchołek',
  'analytic.label.symmetryCenter': 'Środek symetrii',
  'analytic.label.image': 'Obraz',
  'analytic.label.intersection': 'Punkt przecięcia',
  'analytic.label.distance': 'Odległość',
  'analytic.label.distanceFromCenter': 'Odległość od środka',
  'analytic.label.distanceOfCenters': 'Odległość środków',
  'analytic.label.foot': 'Rzut punktu na prostą',
  'analytic.label.position': 'Położenie',
  'analytic.label.area': 'Pole',
  'analytic.label.commonPoints': 'Punkty wspólne',
  'analytic.label.standardForm': 'Postać kanoniczna',
  'analytic.label.tangent': 'Styczna',
  'analytic.label.contactPoint': 'Punkt styczności',

  'analytic.answer.none': 'Brak',
  'analytic.answer.all': 'Wszystkie punkty okręgu',

  'analytic.error.samePoints': '{{first}} i {{second}} to ten sam punkt. Wpisz różne punkty.',
  'analytic.error.samePointsOfLine': 'Oba punkty się pokrywają, więc nie wyznaczają prostej.',
  'analytic.error.pointAtVertex': 'Ten punkt pokrywa się z wierzchołkiem, więc nie ma kąta.',
  'analytic.error.pointAtCenter': 'Ten punkt pokrywa się ze środkiem, więc promień byłby równy 0.',
  'analytic.error.zeroCoefficients':
    'A i B nie mogą być jednocześnie równe 0, bo w równaniu prostej musi wystąpić x lub y.',
  'analytic.error.notLinear':
    'To nie jest prosta, bo w równaniu występuje potęga lub iloczyn niewiadomych.',
  'analytic.error.noUnknown': 'To nie jest prosta, bo w równaniu nie zostaje ani x, ani y.',
  'analytic.error.radiusNotPositive': 'Promień musi być większy od zera.',
  'analytic.error.noSquares':
    'To nie jest okrąg. W równaniu okręgu występują x² i y², ale nie ma wyższych potęg.',
  'analytic.error.mixedTerm': 'To nie jest okrąg, bo w równaniu występuje wyraz z xy.',
  'analytic.error.unequalSquares': 'To nie jest okrąg, bo współczynniki przy x² i y² są różne.',
  'analytic.error.singlePoint': 'To jeden punkt, a nie okrąg: promień byłby równy 0.',
  'analytic.error.noPoints':
    'To nie jest okrąg: żaden punkt nie spełnia równania, bo r² byłoby ujemne.',

  'analytic.message.parallelLines': 'Proste są równoległe, więc się nie przecinają.',
  'analytic.message.identicalLines':
    'Oba równania opisują tę samą prostą, więc wszystkie jej punkty są wspólne.',
  'analytic.message.noAngle':
    'Proste mają ten sam kierunek, więc nie tworzą kąta, który można podzielić.',
  'analytic.message.collinear': 'Punkty są współliniowe; taki okrąg nie istnieje.',
  'analytic.message.tooFarApart':
    'Odległość między punktami jest większa od średnicy; taki okrąg nie istnieje.',
  'analytic.message.noTangent':
    'Punkt leży wewnątrz okręgu, więc nie przechodzi przez niego żadna styczna.',
  'analytic.note.ownParallel':
    'Punkt leży na danej prostej, więc szukaną równoległą jest ona sama.',
  'analytic.note.sameDirection': 'Proste mają ten sam kierunek.',

  'analytic.position.pointLine.on': 'Punkt leży na prostej.',
  'analytic.position.pointLine.above': 'Punkt leży nad prostą.',
  'analytic.position.pointLine.below': 'Punkt leży pod prostą.',
  'analytic.position.pointLine.left': 'Punkt leży na lewo od prostej.',
  'analytic.position.pointLine.right': 'Punkt leży na prawo od prostej.',
  'analytic.position.twoLines.intersecting': 'Proste przecinają się, ale nie pod kątem prostym.',
  'analytic.position.twoLines.perpendicular': 'Proste są prostopadłe.',
  'analytic.position.twoLines.parallel': 'Proste są równoległe.',
  'analytic.position.twoLines.identical': 'Proste się pokrywają.',
  'analytic.position.threePoints.collinear': 'Punkty są współliniowe.',
  'analytic.position.threePoints.triangle': 'Punkty są wierzchołkami trójkąta.',
  'analytic.position.twoCircles.disjoint': 'Okręgi są rozłączne zewnętrznie.',
  'analytic.position.twoCircles.externalTangent': 'Okręgi są styczne zewnętrznie.',
  'analytic.position.twoCircles.intersecting': 'Okręgi przecinają się w dwóch punktach.',
  'analytic.position.twoCircles.internalTangent': 'Okręgi są styczne wewnętrznie.',
  'analytic.position.twoCircles.contained': 'Okręgi są rozłączne wewnętrznie.',
  'analytic.position.twoCircles.concentric': 'Okręgi są współśrodkowe.',
  'analytic.position.twoCircles.identical': 'Okręgi się pokrywają.',
  'analytic.position.circleLine.disjoint': 'Prosta i okrąg są rozłączne.',
  'analytic.position.circleLine.tangent': 'Prosta jest styczną do okręgu.',
  'analytic.position.circleLine.secant': 'Prosta jest sieczną okręgu.',
  'analytic.position.circlePoint.inside': 'Punkt leży wewnątrz okręgu.',
  'analytic.position.circlePoint.on': 'Punkt leży na okręgu.',
  'analytic.position.circlePoint.outside': 'Punkt leży na zewnątrz okręgu.',

  'analytic.reason.pointLine.on': 'Punkt ma dokładnie taką współrzędną, więc leży na prostej.',
  'analytic.reason.pointLine.above': 'Punkt ma większą współrzędną y, więc leży nad prostą.',
  'analytic.reason.pointLine.below': 'Punkt ma mniejszą współrzędną y, więc leży pod prostą.',
  'analytic.reason.pointLine.left':
    'Punkt ma mniejszą współrzędną x, więc leży na lewo od prostej.',
  'analytic.reason.pointLine.right':
    'Punkt ma większą współrzędną x, więc leży na prawo od prostej.',
  'analytic.reason.twoLines.intersecting':
    'Współczynniki kierunkowe są różne, więc proste się przecinają. Iloczyn współczynników nie jest równy −1, więc kąt nie jest prosty.',
  'analytic.reason.twoLines.perpendicular':
    'Iloczyn współczynników kierunkowych jest równy −1, więc proste są prostopadłe.',
  'analytic.reason.twoLines.parallel':
    'Proste mają ten sam kierunek, ale przecinają oś w różnych punktach, więc są równoległe.',
  'analytic.reason.twoLines.identical':
    'Proste mają ten sam kierunek i przecinają oś w tym samym punkcie, więc się pokrywają.',
  'analytic.reason.threePoints.collinear':
    'Wyznacznik jest równy zeru, więc te trzy punkty leżą na jednej prostej.',
  'analytic.reason.threePoints.triangle':
    'Wyznacznik jest różny od zera, więc te trzy punkty są wierzchołkami trójkąta.',
  'analytic.reason.twoCircles.disjoint':
    'Odległość środków jest większa od sumy promieni, więc okręgi są rozłączne zewnętrznie.',
  'analytic.reason.twoCircles.externalTangent':
    'Odległość środków jest równa sumie promieni, więc okręgi są styczne zewnętrznie.',
  'analytic.reason.twoCircles.intersecting':
    'Odległość środków jest większa od różnicy promieni i mniejsza od ich sumy, więc okręgi przecinają się w dwóch punktach.',
  'analytic.reason.twoCircles.internalTangent':
    'Odległość środków jest równa różnicy promieni, więc okręgi są styczne wewnętrznie.',
  'analytic.reason.twoCircles.contained':
    'Odległość środków jest mniejsza od różnicy promieni, więc jeden okrąg leży wewnątrz drugiego.',
  'analytic.reason.twoCircles.concentric':
    'Okręgi mają ten sam środek, ale różne promienie, więc są współśrodkowe.',
  'analytic.reason.twoCircles.identical':
    'Okręgi mają ten sam środek i ten sam promień, więc się pokrywają.',
  'analytic.reason.circleLine.disjoint':
    'Odległość jest większa od promienia, więc prosta nie ma punktów wspólnych z okręgiem.',
  'analytic.reason.circleLine.tangent':
    'Odległość jest równa promieniowi, więc prosta ma z okręgiem dokładnie jeden punkt wspólny.',
  'analytic.reason.circleLine.secant':
    'Odległość jest mniejsza od promienia, więc prosta przecina okrąg w dwóch punktach.',
  'analytic.reason.circlePoint.inside':
    'Odległość jest mniejsza od promienia, więc punkt leży wewnątrz okręgu.',
  'analytic.reason.circlePoint.on': 'Odległość jest równa promieniowi, więc punkt leży na okręgu.',
  'analytic.reason.circlePoint.outside':
    'Odległość jest większa od promienia, więc punkt leży na zewnątrz okręgu.',

  'analytic.step.distance':
    'Odległość punktów {{start}} i {{end}} wynika z twierdzenia Pitagorasa. Przyprostokątne to różnice ich współrzędnych.',
  'analytic.step.midpoint':
    'Środek odcinka {{segment}} leży w połowie drogi między końcami, więc oblicz średnie ich współrzędnych.',
  'analytic.step.halfway': 'Punkt {{center}} leży w połowie drogi między {{point}} i {{image}}.',
  'analytic.step.solveForPoint': 'Wyznacz stąd współrzędne punktu {{image}}.',
  'analytic.step.translate':
    'Aby przesunąć punkt {{point}} o wektor {{vector}}, dodaj współrzędne wektora do współrzędnych punktu.',
  'analytic.step.areaDeterminant':
    'Oblicz wyznacznik pary wektorów. Jest równy zeru tylko wtedy, gdy leżą one na jednej prostej.',
  'analytic.step.triangleArea':
    'Pole figury wyznaczonej przez trzy punkty to połowa wartości bezwzględnej wyznacznika.',

  'analytic.step.slope':
    'Współczynnik kierunkowy to przyrost y podzielony przez przyrost x od punktu {{start}} do {{end}}.',
  'analytic.step.sameX':
    'Punkty {{start}} i {{end}} mają tę samą współrzędną x, więc prosta przez nie jest pionowa i nie ma współczynnika kierunkowego.',
  'analytic.step.readSlope':
    'Gdy po jednej stronie jest samo y, współczynnik kierunkowy prostej {{line}} to liczba stojąca przy x.',
  'analytic.step.noSlope':
    'W równaniu prostej {{line}} nie ma y, więc jest ona pionowa i nie ma współczynnika kierunkowego.',
  'analytic.step.solveForY':
    'Wyznacz y z równania prostej {{line}}, aby otrzymać postać kierunkową.',
  'analytic.step.solveForX': 'Wyznacz x z równania prostej {{line}}.',
  'analytic.step.generalForm':
    'Przenieś wszystkie wyrazy na jedną stronę, aby otrzymać postać ogólną prostej {{line}}.',
  'analytic.step.scaledGeneralForm':
    'Pomnóż obie strony przez {{factor}} i przenieś wszystkie wyrazy na jedną stronę, aby otrzymać postać ogólną prostej {{line}}.',
  'analytic.step.divideLine':
    'Podziel obie strony przez {{divisor}}, aby otrzymać najprostszą postać ogólną.',
  'analytic.step.multiplyLine':
    'Pomnóż obie strony przez {{factor}}, aby otrzymać najprostszą postać ogólną.',
  'analytic.step.readCoefficients': 'Odczytaj współczynniki z postaci ogólnej prostej {{line}}.',
  'analytic.step.vertical':
    'Każdy punkt pionowej prostej {{line}} ma taką współrzędną x jak punkt {{point}}.',
  'analytic.step.horizontal':
    'Każdy punkt poziomej prostej {{line}} ma taką współrzędną y jak punkt {{point}}.',
  'analytic.step.pointSlope':
    'Prosta {{line}} ma ten współczynnik kierunkowy i przechodzi przez punkt {{point}}. Podstaw te dane do równania prostej.',
  'analytic.step.expandPointSlope': 'Wymnóż nawias i wyznacz y, aby otrzymać postać kierunkową.',
  'analytic.step.parallelSlope': 'Proste równoległe mają ten sam współczynnik kierunkowy.',
  'analytic.step.alsoVertical':
    'Prosta {{line}} jest równoległa do {{base}}, więc też jest pionowa.',
  'analytic.step.perpendicularSlope':
    'Prosta {{line}} jest prostopadła do {{base}}, więc jej współczynnik kierunkowy jest odwrotny i ma przeciwny znak.',
  'analytic.step.perpendicularToVertical':
    'Ponieważ {{base}} biegnie pionowo, prosta prostopadła {{line}} jest pozioma.',
  'analytic.step.perpendicularToHorizontal':
    'Ponieważ {{base}} biegnie poziomo, prosta prostopadła {{line}} jest pionowa.',

  'analytic.step.distanceToLine':
    'Odległość punktu {{point}} od prostej {{line}} mierzy się pod kątem prostym. Podstaw współrzędne i współczynniki do wzoru.',
  'analytic.step.intersection':
    'Te współrzędne spełniają oba równania, więc proste {{first}} i {{second}} przecinają się w punkcie {{point}}.',
  'analytic.step.foot':
    'Prostopadła {{first}} przecina prostą {{second}} w punkcie {{point}}. To szukany rzut prostokątny.',
  'analytic.step.ownFoot':
    'Punkt {{point}} spełnia równanie prostej {{line}}, więc sam jest swoim rzutem na tę prostą.',
  'analytic.step.heightOfLine':
    'Podstaw współrzędną x punktu {{point}} do równania prostej {{line}}, aby sprawdzić, na jakiej wysokości jest tam prosta.',
  'analytic.step.constantX': 'Prosta {{line}} jest pionowa, więc porównaj współrzędne x.',
  'analytic.step.verticalAndHorizontal':
    'Jedna prosta jest pionowa, a druga pozioma, więc przecinają się pod kątem prostym.',
  'analytic.step.verticalAndSlanted':
    'Jedna prosta jest pionowa, a druga ukośna, więc się przecinają, ale nie pod kątem prostym.',
  'analytic.step.pointOfParallel':
    'Odległość między prostymi równoległymi jest wszędzie taka sama, więc zmierz ją od punktu, w którym prosta {{line}} przecina oś.',

  'analytic.step.perpendicularTest':
    'Dwie proste są prostopadłe wtedy i tylko wtedy, gdy to wyrażenie jest równe zeru.',
  'analytic.step.parallelTest':
    'Dwie proste mają ten sam kierunek wtedy i tylko wtedy, gdy to wyrażenie jest równe zeru.',
  'analytic.step.rightAngle': 'Wyszło zero, więc proste przecinają się pod kątem prostym.',
  'analytic.step.angleTangent':
    'Skorzystaj ze wzoru na tangens kąta między prostymi. Dzięki wartości bezwzględnej otrzymasz kąt ostry.',
  'analytic.step.arctangent': 'Miarę kąta daje arcus tangens.',
  'analytic.step.norm': 'Oblicz mianownik wzoru na odległość od prostej {{line}}.',
  'analytic.step.equalDistances': 'Każdy punkt dwusiecznej jest jednakowo odległy od obu prostych.',
  'analytic.step.sameSigns':
    'Na dwusiecznej {{line}} oba wyrażenia mają ten sam znak. Opuść wartości bezwzględne i pozbądź się mianowników.',
  'analytic.step.oppositeSigns':
    'Na dwusiecznej {{line}} wyrażenia mają przeciwne znaki. Opuść wartości bezwzględne, dopisz minus po jednej stronie i pozbądź się mianowników.',
  'analytic.step.collectTerms':
    'Wymnóż nawiasy, przenieś wszystko na lewą stronę i zredukuj wyrazy podobne.',
  'analytic.step.bisectorDirection':
    'Dodaj oba wektory jednostkowe. Ich suma jest przekątną rombu, więc dzieli kąt na połowy.',
  'analytic.step.directionSlope':
    'Dwusieczna biegnie wzdłuż tego wektora, więc jej współczynnik kierunkowy to jego druga współrzędna podzielona przez pierwszą.',
  'analytic.step.bisectorNormal':
    'Odejmij wektory jednostkowe. Mają równe długości, więc ich różnica jest prostopadła do dwusiecznej.',
  'analytic.step.normalSlope':
    'Obróć ten wektor o kąt prosty, aby otrzymać przyrosty y i x wzdłuż dwusiecznej.',
  'analytic.step.verticalBisector': 'Ta współrzędna jest równa zeru, więc dwusieczna jest pionowa.',

  'analytic.step.readCircle':
    'Odczytaj środek i promień z postaci kanonicznej. Współrzędne środka zerują oba kwadraty, a prawa strona to kwadrat promienia.',
  'analytic.step.standardForm':
    'Każdy punkt okręgu jest oddalony od środka o promień. To właśnie wyraża postać kanoniczna.',
  'analytic.step.simplifyStandardForm': 'Podnieś promień do kwadratu i uprość.',
  'analytic.step.expandSquares':
    'Aby otrzymać postać ogólną, najpierw rozwiń kwadraty ze wzorów skróconego mnożenia.',
  'analytic.step.circleGeneralForm': 'Zbierz liczby po lewej stronie, aby otrzymać postać ogólną.',
  'analytic.step.divideCircle':
    'Podziel obie strony przez {{divisor}}, aby przed x² i y² nie stała żadna liczba.',
  'analytic.step.groupTerms':
    'Pogrupuj po lewej stronie wyrazy z x i wyrazy z y, a liczbę zapisz po prawej.',
  'analytic.step.completeSquares':
    'Dopełnij do kwadratów: weź połowy współczynników przy x i y, podnieś je do kwadratu i dodaj do obu stron.',
  'analytic.step.factorSquares': 'Zwiń każdą grupę do kwadratu ze wzoru skróconego mnożenia.',
  'analytic.step.rightSideNotPositive':
    'Prawa strona byłaby kwadratem promienia, więc musi być dodatnia. Tutaj nie jest.',
  'analytic.step.sameRadius':
    'Obrazem jest okrąg o tym samym promieniu, więc wystarczy znaleźć obraz środka {{center}}.',
  'analytic.step.radiusToPoint':
    'Punkt {{point}} leży na okręgu, więc jego odległość od środka to promień.',
  'analytic.step.centerOnBisectors':
    'Środek jest jednakowo odległy od wszystkich trzech punktów, więc leży na symetralnej każdej cięciwy. Wyznacz dwie symetralne.',
  'analytic.step.centerAtIntersection':
    'Symetralne {{first}} i {{second}} przecinają się w środku {{point}}.',
  'analytic.step.chordShorter':
    'Odległość między punktami jest mniejsza od średnicy, więc przechodzą przez nie dwa okręgi.',
  'analytic.step.chordIsDiameter':
    'Punkty są końcami średnicy, więc okrąg jest jeden, a jego środek leży w połowie drogi między nimi.',
  'analytic.step.chordLonger': 'Żadna cięciwa nie jest dłuższa od średnicy, a ta musiałaby być.',
  'analytic.step.centerHeight':
    'Połowa cięciwy {{chord}}, promień i odcinek od {{midpoint}} do środka okręgu tworzą trójkąt prostokątny. Oblicz długość tego odcinka.',
  'analytic.step.chordNormal':
    'Środki leżą na symetralnej. Aby znaleźć jej kierunek, obróć {{chord}} o kąt prosty: zamień współrzędne miejscami i zmień znak jednej z nich.',
  'analytic.step.normalFactor':
    'Wektor {{vector}} ma długość cięciwy. Oblicz, przez co go pomnożyć, aby miał długość {{length}}.',
  'analytic.step.firstCenter':
    'Przesuń punkt {{midpoint}} o tak pomnożony wektor, a otrzymasz jeden ze środków.',
  'analytic.step.secondCenter':
    'Przesuń punkt {{midpoint}} w przeciwną stronę, a otrzymasz drugi środek.',
  'analytic.step.radiusSum': 'Przy takiej odległości środków okręgi byłyby styczne zewnętrznie.',
  'analytic.step.radiusDifference':
    'Przy takiej odległości środków okręgi byłyby styczne wewnętrznie.',
  'analytic.step.steepLine': 'Prosta jest bardzo stroma, więc z jej równania lepiej wyznaczyć x.',
  'analytic.step.substituteLine':
    'Punkt wspólny spełnia oba równania, więc podstaw {{equation}} do równania okręgu o środku {{center}}.',
  'analytic.step.combineInBracket': 'Wykonaj działania na liczbach w nawiasie.',
  'analytic.step.isolateSquare':
    'Niewiadoma jest tylko w jednym kwadracie. Odejmij drugi od obu stron.',
  'analytic.step.zeroSquare':
    'Kwadrat liczby jest równy zeru tylko wtedy, gdy ta liczba jest zerem.',
  'analytic.step.squareRoot':
    'Oblicz pierwiastek kwadratowy. Liczby przeciwne mają ten sam kwadrat.',
  'analytic.step.pairCoordinates':
    'Stąd otrzymujesz {{unknown}}, a z równania prostej {{line}} drugą współrzędną.',
  'analytic.step.otherCoordinate':
    'Podstaw {{root}} do równania prostej {{line}}, aby obliczyć brakującą współrzędną.',
  'analytic.step.circleSystem':
    'Punkt wspólny spełnia równania obu okręgów. Zapisz je w postaci ogólnej.',
  'analytic.step.subtractCircles':
    'Odejmij drugie równanie od pierwszego. Kwadraty się redukują i zostaje prosta {{line}}, na której leżą wszystkie punkty wspólne.',
  'analytic.step.tangentLength':
    'Styczna jest prostopadła do promienia w punkcie styczności {{contact}}. Odległość od {{point}} do {{contact}} wynika z twierdzenia Pitagorasa.',
  'analytic.step.contactCircle':
    'Oba punkty styczności są w takiej odległości od {{point}}, więc leżą też na tym okręgu o środku {{point}}.',
  'analytic.step.tangentAndRadius':
    'Styczna {{line}} jest prostopadła do promienia poprowadzonego do punktu {{contact}}.',
};
