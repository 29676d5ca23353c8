import type { planeFigures as english } from '../../en/geometry/planeFigures';
import type { Translation } from '../../types';

export const planeFigures: Translation<typeof english> = {
  'geometry.define.run':
    'Niech {{symbol}} oznacza rzut boku {{side}}, czyli odcinek podstawy od tego boku do spodka wysokości. Bierzemy go ze znakiem minus, gdy bok jest odchylony na zewnątrz.',
  'geometry.define.axisPart':
    'Niech {{symbol}} oznacza część osi od przekątnej poprzecznej do wierzchołka między bokami {{side}}.',
  'geometry.why.perimeter': 'Obwód to suma długości wszystkich boków.',
  'geometry.why.equalSidesPerimeter':
    'Wszystkie boki są równe, więc obwód to ich liczba razy długość boku.',
  'geometry.why.pairedSidesPerimeter': 'Każdy z dwóch boków występuje w obwodzie dwa razy.',
  'geometry.why.semiperimeter': 'Pomocniczo użyj połowy obwodu trójkąta.',
  'geometry.why.angleSum': 'Kąty trójkąta dają w sumie kąt półpełny.',
  'geometry.why.equalSides': 'W trójkącie naprzeciw równych boków leżą równe kąty.',
  'geometry.why.lawOfSines':
    'Z twierdzenia sinusów: stosunek boku do sinusa przeciwległego kąta jest taki sam dla każdego boku.',
  'geometry.why.lawOfCosines': 'Twierdzenie cosinusów wiąże trzy boki z jednym kątem.',
  'geometry.why.halfAngleLaw':
    'Zapisz twierdzenie cosinusów za pomocą połowy kąta. Ta postać jest dokładna także dla bardzo wąskiego trójkąta.',
  'geometry.why.projections': 'Bok jest sumą rzutów dwóch pozostałych boków na ten bok.',
  'geometry.why.equalHeights':
    'Dwa trójkąty prostokątne mają tę samą wysokość, więc z twierdzenia Pitagorasa {{equation}}. Wymnóż nawias i uprość.',
  'geometry.why.heron': 'Wzór Herona pozwala obliczyć pole trójkąta z długości trzech boków.',
  'geometry.why.triangleArea':
    'Pole trójkąta to połowa iloczynu boku i opuszczonej na niego wysokości.',
  'geometry.why.triangleAreaBySine':
    'Pole trójkąta to połowa iloczynu dwóch boków i sinusa kąta między nimi.',
  'geometry.why.heightBySine':
    'Wysokość leży naprzeciw tego kąta w trójkącie prostokątnym, którego przeciwprostokątną jest bok figury.',
  'geometry.why.triangleInradius': 'Pole trójkąta to promień okręgu wpisanego razy połowa obwodu.',
  'geometry.why.triangleCircumradius':
    'Promień okręgu opisanego to iloczyn boków podzielony przez czterokrotność pola.',
  'geometry.why.circumdiameter':
    'Bok podzielony przez sinus przeciwległego kąta daje średnicę okręgu opisanego.',
  'geometry.why.incenter': 'Środek okręgu wpisanego leży na dwusiecznej każdego kąta.',
  'geometry.why.pythagoras':
    'Z twierdzenia Pitagorasa: kwadrat przeciwprostokątnej jest równy sumie kwadratów przyprostokątnych.',
  'geometry.why.inversePythagoras':
    'Zapisz pole na dwa sposoby i zastosuj twierdzenie Pitagorasa, a otrzymasz ten wzór na wysokość.',
  'geometry.why.acuteAngles': 'Kąty ostre trójkąta prostokątnego dają w sumie kąt prosty.',
  'geometry.why.sine':
    'W trójkącie prostokątnym sinus to stosunek przyprostokątnej leżącej naprzeciw kąta do przeciwprostokątnej.',
  'geometry.why.cosine':
    'W trójkącie prostokątnym cosinus to stosunek przyprostokątnej leżącej przy kącie do przeciwprostokątnej.',
  'geometry.why.tangent':
    'W trójkącie prostokątnym tangens to stosunek przyprostokątnej leżącej naprzeciw kąta do drugiej przyprostokątnej.',
  'geometry.why.cotangent':
    'W trójkącie prostokątnym cotangens to stosunek przyprostokątnej leżącej przy kącie do drugiej przyprostokątnej.',
  'geometry.why.rightTriangleArea':
    'Trójkąt prostokątny to połowa prostokąta zbudowanego na jego przyprostokątnych.',
  'geometry.why.rightTriangleInradius':
    'Suma przyprostokątnych jest większa od przeciwprostokątnej o średnicę okręgu wpisanego.',
  'geometry.why.rightTriangleCircumradius': 'Przeciwprostokątna jest średnicą okręgu opisanego.',
  'geometry.why.isoscelesHeight':
    'Wysokość dzieli podstawę na połowy, a trójkąt na dwa trójkąty prostokątne.',
  'geometry.why.isoscelesCircumradius':
    'Ramię i średnica poprowadzona z wierzchołka wyznaczają trójkąt prostokątny podobny do trójkąta odciętego przez wysokość.',
  'geometry.why.isoscelesInradius':
    'Promień poprowadzony do ramienia odcina trójkąt prostokątny podobny do połowy całego trójkąta.',
  'geometry.why.halfEquilateralHypotenuse':
    'To połowa trójkąta równobocznego, więc przeciwprostokątna jest dwa razy dłuższa od krótszej przyprostokątnej.',
  'geometry.why.halfEquilateralLeg':
    'Dłuższa przyprostokątna to wysokość trójkąta równobocznego o boku dwa razy dłuższym od krótszej przyprostokątnej.',
  'geometry.why.equilateralHeight':
    'Wysokość trójkąta równobocznego dzieli bok na połowy, więc wzór na nią wynika z twierdzenia Pitagorasa.',
  'geometry.why.equilateralArea':
    'Pole trójkąta równobocznego to połowa iloczynu boku i wysokości, co daje ten wzór.',
  'geometry.why.equilateralInradius':
    'Środek trójkąta równobocznego jest oddalony od każdego boku o jedną trzecią wysokości.',
  'geometry.why.equilateralCircumradius':
    'Środek trójkąta równobocznego jest oddalony od każdego wierzchołka o dwie trzecie wysokości.',
  'geometry.why.squareArea': 'Pole kwadratu to bok razy bok.',
  'geometry.why.squareDiagonal':
    'Przekątna kwadratu jest przeciwprostokątną trójkąta prostokątnego równoramiennego.',
  'geometry.why.squareInradius':
    'Środek kwadratu jest oddalony od każdego boku o połowę jego długości.',
  'geometry.why.halfDiagonal': 'Środek jest oddalony od każdego wierzchołka o połowę przekątnej.',
  'geometry.why.rectangleArea': 'Pole prostokąta to długość razy szerokość.',
  'geometry.why.rectangleDiagonal':
    'Przekątna prostokąta tworzy z dwoma bokami trójkąt prostokątny.',
  'geometry.why.adjacentAngles':
    'Przeciwległe boki są równoległe, więc sąsiednie kąty dają w sumie kąt półpełny.',
  'geometry.why.parallelogramArea': 'Pole to iloczyn boku i opuszczonej na niego wysokości.',
  'geometry.why.doubleTriangleArea':
    'Przekątna dzieli figurę na dwa przystające trójkąty, więc pole to iloczyn dwóch boków i sinusa kąta między nimi.',
  'geometry.why.diagonalByCosines':
    'Przekątna tworzy trójkąt z dwoma bokami, więc można zastosować twierdzenie cosinusów.',
  'geometry.why.parallelogramRun':
    'Ukośny bok, jego rzut na podstawę i wysokość tworzą trójkąt prostokątny.',
  'geometry.why.parallelogramLaw':
    'Suma kwadratów obu przekątnych jest równa sumie kwadratów wszystkich czterech boków.',
  'geometry.why.areaByDiagonals': 'Przekątne są prostopadłe, więc pole to połowa ich iloczynu.',
  'geometry.why.rhombusDiagonals':
    'Przekątne są prostopadłe i dzielą się na połowy, więc ich połowy tworzą z bokiem trójkąt prostokątny.',
  'geometry.why.rhombusHalfAngle':
    'Przekątne dzielą kąty na połowy, a romb na cztery trójkąty prostokątne.',
  'geometry.why.rhombusInradius':
    'Okrąg wpisany jest styczny do przeciwległych boków, więc jego średnica jest równa wysokości.',
  'geometry.why.quadrilateralAngleSum': 'Kąty czworokąta dają w sumie kąt pełny.',
  'geometry.why.kiteAxis': 'Przekątna poprzeczna dzieli przekątną na osi na dwie części.',
  'geometry.why.kiteTriangle':
    'Bok, połowa przekątnej poprzecznej i część drugiej przekątnej tworzą trójkąt prostokątny.',
  'geometry.why.kiteHalfAngle':
    'Oś symetrii dzieli na połowy zarówno kąt, jak i przekątną poprzeczną.',
  'geometry.why.trapezoidArea': 'Pole trapezu to połowa sumy podstaw razy wysokość.',
  'geometry.why.midline': 'Linia środkowa jest średnią arytmetyczną podstaw.',
  'geometry.why.perimeterByMidline': 'W obwodzie suma podstaw to podwojona linia środkowa.',
  'geometry.why.trapezoidBase':
    'Podstawy różnią się o sumę rzutów obu ramion. Rzut bierzemy ze znakiem minus, gdy ramię jest odchylone na zewnątrz.',
  'geometry.why.trapezoidLeg':
    'Ramię, jego rzut na podstawę i wysokość tworzą trójkąt prostokątny.',
  'geometry.why.diagonalByHeight':
    'Przekątna jest przeciwprostokątną trójkąta, którego przyprostokątne to wysokość i odcinek wzdłuż podstawy.',
  'geometry.why.rightTrapezoidLeg':
    'Ukośne ramię, wysokość i różnica podstaw tworzą trójkąt prostokątny.',
  'geometry.why.isoscelesTrapezoidLeg':
    'Ramię, wysokość i połowa różnicy podstaw tworzą trójkąt prostokątny.',
  'geometry.why.isoscelesTrapezoidDiagonal':
    'Przekątna, wysokość i część podstawy równa linii środkowej tworzą trójkąt prostokątny.',
  'geometry.why.polygonArea':
    'Wielokąt foremny składa się z przystających trójkątów o wspólnym wierzchołku w środku, po jednym na każdy bok.',
  'geometry.why.polygonRadii':
    'Promienie okręgów wpisanego i opisanego oraz połowa boku tworzą trójkąt prostokątny, którego kąt przy środku to połowa kąta środkowego.',
  'geometry.why.interiorAngle':
    'Wielokąt dzieli się na trójkąty, których jest o dwa mniej niż boków. Suma ich kątów rozkłada się po równo na wierzchołki.',
  'geometry.why.evenDiagonal':
    'Przy parzystej liczbie boków najdłuższa przekątna przechodzi przez środek.',
  'geometry.why.oddDiagonal':
    'Przy nieparzystej liczbie boków najdłuższa przekątna łączy wierzchołek z końcem przeciwległego boku.',
  'geometry.why.triangleDiagonal':
    'Trójkąt nie ma przekątnych, więc największa odległość między wierzchołkami to długość boku.',
  'geometry.why.pentagonDiagonal': 'Przekątna i bok pięciokąta foremnego są w złotej proporcji.',
  'geometry.why.hexagonArea': 'Sześciokąt foremny składa się z sześciu trójkątów równobocznych.',
  'geometry.why.hexagonInradius':
    'Odległość środka sześciokąta foremnego od boku to wysokość trójkąta równobocznego.',
  'geometry.why.hexagonCircumradius':
    'Odległość środka sześciokąta foremnego od wierzchołka jest równa długości boku.',
  'geometry.why.diameter': 'Średnica jest dwa razy dłuższa od promienia.',
  'geometry.why.circleArea': 'Pole koła to pi razy kwadrat promienia.',
  'geometry.why.circumference': 'Obwód koła to pi razy średnica, a średnica to dwa promienie.',
  'geometry.why.arc':
    'Łuk stanowi taką część okręgu, jaką częścią kąta pełnego jest jego kąt środkowy.',
  'geometry.why.sectorArea':
    'Wycinek stanowi taką część koła, jaką częścią kąta pełnego jest jego kąt środkowy.',
  'geometry.why.sectorAreaByArc': 'Pole wycinka to połowa iloczynu długości łuku i promienia.',
  'geometry.why.sectorPerimeter': 'Wycinek jest ograniczony dwoma promieniami i łukiem.',
  'geometry.why.chord': 'Dwusieczna kąta jest prostopadła do cięciwy i dzieli ją na połowy.',
  'geometry.why.segmentArea':
    'Odcinek koła różni się od wycinka o trójkąt między cięciwą a środkiem.',
  'geometry.why.ellipseArea':
    'Elipsa to rozciągnięty okrąg, więc we wzorze na pole zamiast promienia występują dwie półosie.',
  'geometry.why.ellipseFocus':
    'Odległość ogniska od końca krótszej osi jest równa dłuższej półosi. Tak powstaje trójkąt prostokątny.',
  'geometry.why.eccentricity':
    'Mimośród to stosunek odległości ogniska od środka do dłuższej półosi.',
  'geometry.why.ellipseFlatness':
    'Na obwód elipsy nie ma prostego wzoru. Oblicza się go z szeregu, w którym występuje ta miara spłaszczenia.',
  'geometry.why.ellipseSeries': 'Zsumuj szereg numerycznie, z pełną dokładnością.',
  'geometry.why.ellipsePerimeter':
    'Obwód to długość okręgu o promieniu równym średniej półosi, pomnożona przez sumę szeregu.',
  'geometry.why.ringWidth': 'Szerokość to różnica promieni.',
  'geometry.why.ringArea': 'Pierścień to koło zewnętrzne bez koła wewnętrznego.',
  'geometry.why.ringPerimeter':
    'Pierścień jest ograniczony dwoma okręgami: zewnętrznym i wewnętrznym.',
  'geometry.why.ringSectorArea':
    'Wycinek stanowi taką część pierścienia, jaką częścią kąta pełnego jest jego kąt środkowy.',
  'geometry.why.similarArcs':
    'Oba łuki mają ten sam kąt środkowy, więc są proporcjonalne do swoich promieni.',
  'geometry.why.ringSectorPerimeter': 'Figura jest ograniczona dwoma łukami i dwoma odcinkami.',
  'geometry.why.ringSectorAreaByArcs':
    'Podobnie jak w trapezie, pole to połowa sumy obu łuków razy szerokość.',
  'geometry.why.interceptTheorem':
    'Z twierdzenia Talesa: proste równoległe wyznaczają na ramionach kąta odcinki proporcjonalne.',
  'geometry.why.thalesCircle':
    'Kąt wpisany oparty na średnicy jest prosty, więc można zastosować twierdzenie Pitagorasa.',
};
