import type { solids as english } from '../../en/geometry/solids';
import type { Translation } from '../../types';

export const solids: Translation<typeof english> = {
  'geometry.define.baseInradius': 'Niech {{symbol}} oznacza odległość środka podstawy od jej boku.',
  'geometry.define.baseCircumradius':
    'Niech {{symbol}} oznacza odległość środka podstawy od jej wierzchołka.',
  'geometry.define.cutOffset':
    'Niech {{symbol}} oznacza odległość środka kuli od przekroju o promieniu {{side}}. Bierzemy ją ze znakiem minus, gdy przekrój leży poniżej środka.',
  'geometry.define.meanRadius': 'Niech {{symbol}} oznacza średnią obu promieni.',
  'geometry.define.radiusDifference': 'Niech {{symbol}} oznacza różnicę obu promieni.',
  'geometry.why.circularBase': 'Podstawą jest koło.',
  'geometry.why.surfaceWithOneBase':
    'Pole powierzchni całkowitej to suma pola podstawy i pola bocznego.',
  'geometry.why.surfaceWithTwoBases':
    'Pole powierzchni całkowitej to suma pól obu podstaw i pola bocznego.',
  'geometry.why.sphereVolume': 'Kula wypełnia dwie trzecie opisanego na niej walca.',
  'geometry.why.sphereSurface':
    'Pole powierzchni kuli jest cztery razy większe od pola koła o tym samym promieniu.',
  'geometry.why.cylinderLateral':
    'Powierzchnia boczna po rozwinięciu jest prostokątem o bokach równych obwodowi podstawy i wysokości walca.',
  'geometry.why.coneTriangle': 'Promień, wysokość i tworząca są bokami trójkąta prostokątnego.',
  'geometry.why.coneVolume':
    'Stożek wypełnia jedną trzecią walca o tej samej podstawie i wysokości.',
  'geometry.why.coneLateral':
    'Powierzchnia boczna po rozwinięciu jest wycinkiem koła o promieniu równym tworzącej i łuku równym obwodowi podstawy.',
  'geometry.why.frustumSlant':
    'Różnica promieni, wysokość i tworząca są bokami trójkąta prostokątnego.',
  'geometry.why.frustumVolume':
    'Stożek ścięty to cały stożek bez odciętego czubka. Różnica ich objętości daje ten wzór.',
  'geometry.why.frustumLateral':
    'Pole boczne to średnia obwodów obu podstaw pomnożona przez tworzącą.',
  'geometry.why.frustumMeanRadius': 'Średni promień leży w połowie między obydwoma promieniami.',
  'geometry.why.frustumRadiusDifference':
    'Oblicz, o ile promień dolnej podstawy jest dłuższy od promienia górnej.',
  'geometry.why.frustumByMeanRadius': 'Zapisz wzór za pomocą średniej i różnicy obu promieni.',
  'geometry.why.ellipticBarrel':
    'Gdy klepki są łukami elipsy, przekrój środkowy liczy się dwa razy, a dno raz.',
  'geometry.why.parabolicBarrel':
    'Gdy klepki są łukami paraboli, zsumowanie kołowych przekrojów daje ten wzór.',
  'geometry.why.capTriangle':
    'Promień kuli, promień podstawy odcinka i odległość przekroju od środka tworzą trójkąt prostokątny.',
  'geometry.why.capOffset':
    'Odległość przekroju od środka to promień minus wysokość. Bierzemy ją ze znakiem minus, gdy środek leży wewnątrz odcinka kuli.',
  'geometry.why.capChords':
    'Przekrój dzieli średnicę na dwie części, których iloczyn jest równy kwadratowi promienia podstawy.',
  'geometry.why.capSphereRadius':
    'Promień kuli jest przeciwprostokątną, a promień podstawy przyprostokątną. Po przekształceniu twierdzenie Pitagorasa daje ten wzór.',
  'geometry.why.capVolume':
    'Odcinek kuli to wycinek kuli bez stożka. Różnica ich objętości daje ten wzór.',
  'geometry.why.zoneArea':
    'Pas kulisty ma takie samo pole jak pas o tej samej wysokości na walcu opisanym na kuli.',
  'geometry.why.sphericalSectorVolume':
    'Podobnie jak w stożku, objętość to jedna trzecia iloczynu pola czaszy i promienia.',
  'geometry.why.sphericalSectorSurface':
    'Powierzchnia składa się z czaszy i powierzchni bocznej stożka.',
  'geometry.why.wedgeVolume':
    'Klin stanowi taką część kuli, jaką częścią kąta pełnego jest jego kąt.',
  'geometry.why.luneArea':
    'Dwukąt stanowi taką część powierzchni kuli, jaką częścią kąta pełnego jest jego kąt.',
  'geometry.why.wedgeSurface': 'Dwie płaskie ściany są półkolami, więc razem dają jedno całe koło.',
  'geometry.why.sphericalSegmentVolume':
    'Warstwa kulista to odcinek kuli bez mniejszego odcinka. Różnica ich objętości daje ten wzór.',
  'geometry.why.sphericalSegmentByBases':
    'Objętość to średnia pól obu podstaw razy wysokość, plus objętość kuli o średnicy równej wysokości.',
  'geometry.why.sphericalSegmentHeight': 'Wysokość to odległość między przekrojami.',
  'geometry.why.sphericalSegmentOffset':
    'Oba okręgi leżą na jednej sferze. Zapisz dla każdego twierdzenie Pitagorasa i porównaj, a otrzymasz odległość górnego przekroju od środka.',
  'geometry.why.sphereCut':
    'Promień kuli, promień górny i odległość górnego przekroju od środka tworzą trójkąt prostokątny.',
  'geometry.why.sphereCutSigned':
    'Promień kuli, promień dolny i odległość dolnego przekroju od środka tworzą trójkąt prostokątny. Poniżej środka tę odległość bierzemy ze znakiem minus.',
  'geometry.why.prismVolume': 'Objętość to pole podstawy razy wysokość.',
  'geometry.why.prismLateral':
    'Ściany boczne po rozłożeniu tworzą prostokąt o bokach równych obwodowi podstawy i wysokości graniastosłupa.',
  'geometry.why.boxVolume': 'Objętość to długość razy szerokość razy wysokość.',
  'geometry.why.cuboidSurface': 'Prostopadłościan ma trzy pary jednakowych prostokątnych ścian.',
  'geometry.why.cuboidDiagonal':
    'Zastosuj twierdzenie Pitagorasa dwa razy: najpierw w podstawie, potem z wysokością.',
  'geometry.why.cuboidEdgeSum':
    'Połowa obwodu podstawy to suma jej dwóch krawędzi. Kwadrat tej sumy to kwadrat przekątnej podstawy plus podwojone pole podstawy.',
  'geometry.why.cubeSurface': 'Sześcian ma sześć jednakowych kwadratowych ścian.',
  'geometry.why.cubeInsphere':
    'Kula wpisana jest styczna do przeciwległych ścian, więc jej średnica jest równa krawędzi.',
  'geometry.why.spaceDiagonal':
    'Przekątna bryły, przekątna podstawy i wysokość tworzą trójkąt prostokątny.',
  'geometry.why.pyramidVolume':
    'Ostrosłup wypełnia jedną trzecią graniastosłupa o tej samej podstawie i wysokości.',
  'geometry.why.pyramidLateral':
    'Ściany boczne to przystające trójkąty, po jednym przy każdej krawędzi podstawy.',
  'geometry.why.pyramidFaceHeight':
    'Wysokość ściany, wysokość ostrosłupa i odległość środka podstawy od jej boku tworzą trójkąt prostokątny.',
  'geometry.why.pyramidEdge':
    'Krawędź boczna, wysokość ostrosłupa i odległość środka podstawy od jej wierzchołka tworzą trójkąt prostokątny.',
  'geometry.why.pyramidFace':
    'Krawędź boczna, wysokość ściany i połowa krawędzi podstawy tworzą na ścianie bocznej trójkąt prostokątny.',
  'geometry.why.tetrahedronSurface': 'Powierzchnia składa się z czterech trójkątów równobocznych.',
  'geometry.why.tetrahedronCenter':
    'Środek leży na wysokości, w jednej czwartej drogi od podstawy do wierzchołka.',
};
