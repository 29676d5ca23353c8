import type { rules as english } from '../../en/geometry/rules';
import type { Translation } from '../../types';

export const rules: Translation<typeof english> = {
  'geometry.rule.triangleInequality': 'Z odcinków o tych długościach nie da się zbudować trójkąta.',
  'geometry.rule.angleSum': 'Suma dwóch kątów trójkąta musi być mniejsza od kąta półpełnego.',
  'geometry.rule.oppositeSideTooShort':
    'Taki trójkąt nie istnieje: bok naprzeciw danego kąta jest za krótki.',
  'geometry.rule.hypotenuse': 'Przeciwprostokątna musi być dłuższa od każdej przyprostokątnej.',
  'geometry.rule.perimeterTooShort': 'Obwód jest za mały w porównaniu z pozostałymi długościami.',
  'geometry.rule.heightOverSide':
    'Wysokość nie może być dłuższa od boku wychodzącego z tego samego wierzchołka.',
  'geometry.rule.heightOverLeg':
    'Wysokość opuszczona na przeciwprostokątną musi być krótsza od każdej przyprostokątnej.',
  'geometry.rule.heightOverHypotenuse':
    'Wysokość opuszczona na przeciwprostokątną nie może przekraczać jej połowy, a przy tych danych musiałaby.',
  'geometry.rule.heightOverSlantedSide': 'Wysokość musi być krótsza od ukośnego ramienia.',
  'geometry.rule.heightOverDiagonal': 'Wysokość musi być krótsza od każdej przekątnej.',
  'geometry.rule.sideOverDiameter': 'Bok nie może być dłuższy od średnicy okręgu opisanego.',
  'geometry.rule.inradiusTooLarge':
    'Promień okręgu wpisanego w trójkąt nie może przekraczać połowy promienia okręgu opisanego.',
  'geometry.rule.diagonalOverSide': 'Przekątna prostokąta musi być dłuższa od każdego z boków.',
  'geometry.rule.diagonalTriangle': 'Z tej przekątnej i dwóch boków nie da się zbudować trójkąta.',
  'geometry.rule.areaOverSquare':
    'Pole jest za duże. Przy drugiej podanej wartości nawet kwadrat ma mniejsze.',
  'geometry.rule.areaOverEquilateral':
    'Pole trójkąta jest za duże. Nawet trójkąt równoboczny o tym obwodzie ma mniejsze.',
  'geometry.rule.concaveKite':
    'Przy tych danych przekątne nie przecinają się wewnątrz figury, więc to nie jest deltoid.',
  'geometry.rule.basesOfParallelogram':
    'Podstawy muszą tu mieć różne długości. Jeśli są równe, wybierz „Równoległobok”.',
  'geometry.rule.basesOfRectangle':
    'Podstawy muszą tu mieć różne długości. Jeśli są równe, wybierz „Prostokąt”.',
  'geometry.rule.rightAngleOfRectangle':
    'Jeśli ten kąt jest prosty, to podstawy są równe, a figura jest prostokątem.',
  'geometry.rule.baseAngleKind':
    'Kąt przy dłuższej podstawie musi być ostry, a przy krótszej rozwarty. Spróbuj zamienić podstawy miejscami.',
  'geometry.rule.legsTooShort': 'Ramiona są za krótkie przy takiej różnicy podstaw.',
  'geometry.rule.legsTooUnequal':
    'Różnica ramion musi być mniejsza od różnicy podstaw, inaczej ramiona nie połączą obu podstaw.',
  'geometry.rule.sideCount': 'Wielokąt ma co najmniej 3 boki.',
  'geometry.rule.arcOverCircle': 'Łuk musi być krótszy od całego okręgu.',
  'geometry.rule.chordOverDiameter': 'Cięciwa nie może być dłuższa od średnicy.',
  'geometry.rule.chordUnderDiameter': 'Cięciwa musi być krótsza od średnicy.',
  'geometry.rule.chordOverArc': 'Cięciwa musi być krótsza od swojego łuku.',
  'geometry.rule.partOverWhole':
    'To za duże pole lub za duża objętość jak na część figury o tym promieniu.',
  'geometry.rule.eccentricity': 'Mimośród elipsy musi być mniejszy od 1.',
  'geometry.rule.innerRadius': 'Promień wewnętrzny musi być mniejszy od zewnętrznego.',
  'geometry.rule.innerArc': 'Łuk wewnętrzny musi być krótszy od zewnętrznego.',
  'geometry.rule.ringWidth': 'Szerokość musi być mniejsza od promienia zewnętrznego.',
  'geometry.rule.surfaceTooSmall':
    'Pole powierzchni musi być większe od podwojonego pola podstawy.',
  'geometry.rule.lateralOverSurface':
    'Pole powierzchni całkowitej musi być większe od pola bocznego.',
  'geometry.rule.lateralUnderBase': 'Pole boczne musi być większe od pola podstawy.',
  'geometry.rule.slantOverRadius': 'Tworząca musi być dłuższa od promienia.',
  'geometry.rule.slantOverHeight': 'Tworząca musi być dłuższa od wysokości.',
  'geometry.rule.slantOverRadii': 'Tworząca musi być dłuższa od różnicy promieni.',
  'geometry.rule.radiiOfCylinder': 'Przy równych promieniach to jest walec. Wybierz „Walec”.',
  'geometry.rule.topRadius': 'Promień górny musi być mniejszy od dolnego.',
  'geometry.rule.topRadiusOfSegment':
    'Promień górny nie może być większy od dolnego. Zamień je miejscami.',
  'geometry.rule.barrelDiameters': 'Beczka nie może być szersza na końcach niż pośrodku.',
  'geometry.rule.heightOverSphere': 'Wysokość nie może być większa od średnicy kuli.',
  'geometry.rule.radiusOverSphere': 'Promień przekroju jest za duży dla tej kuli.',
  'geometry.rule.spaceDiagonal':
    'Przekątna bryły musi być dłuższa zarówno od przekątnej podstawy, jak i od wysokości.',
  'geometry.rule.facesTooShort':
    'Wysokość ściany jest za mała, aby ściany spotkały się nad tą podstawą.',
  'geometry.rule.edgesTooShort': 'Krawędzie boczne są za krótkie, aby spotkać się nad tą podstawą.',
  'geometry.rule.pyramidLengths':
    'Wysokość ostrosłupa musi być krótsza od wysokości ściany, a obie muszą być krótsze od krawędzi bocznej.',
};
