import type { vectors as english } from '../en/vectors';
import type { Translation } from '../types';

export const vectors: Translation<typeof english> = {
  'vectors.mode.2d': '2D',
  'vectors.mode.3d': '3D',

  'vectors.label.point': 'Punkt',
  'vectors.label.startPoint': 'Początek',
  'vectors.label.endPoint': 'Koniec',
  'vectors.label.vector': 'Wektor',
  'vectors.label.multiplier': 'Mnożnik',
  'vectors.label.length': 'Długość',
  'vectors.label.unitVector': 'Wektor jednostkowy',
  'vectors.label.direction': 'Kąt kierunkowy',
  'vectors.label.sum': 'Suma',
  'vectors.label.difference': 'Różnica',
  'vectors.label.angle': 'Kąt',
  'vectors.label.projection': 'Rzut u na v',

  'vectors.answer.noDirection': 'Brak: wektor zerowy nie ma kierunku',
  'vectors.error.lengthNotPositive': 'Długość musi być większa od zera.',

  'vectors.step.sum': 'Aby dodać wektory, dodaj ich odpowiednie współrzędne.',
  'vectors.step.difference': 'Aby odjąć wektory, odejmij ich odpowiednie współrzędne.',
  'vectors.step.multiple': 'Pomnóż każdą współrzędną wektora {{vector}} przez {{factor}}.',
  'vectors.step.between':
    'Aby wyznaczyć wektor od {{start}} do {{end}}, od współrzędnych końca odejmij współrzędne początku.',
  'vectors.step.length':
    'Składowe wektora {{vector}} są prostopadłe, więc jego długość wynika z twierdzenia Pitagorasa.',
  'vectors.step.unitVector':
    'Podziel każdą współrzędną wektora {{vector}} przez jego długość. Otrzymasz wektor jednostkowy o tym samym kierunku i zwrocie.',
  'vectors.step.alongX':
    'Wektor leży wzdłuż osi x. Kąt kierunkowy mierzy się od dodatniej półosi x, przeciwnie do ruchu wskazówek zegara.',
  'vectors.step.alongY':
    'Wektor leży wzdłuż osi y. Kąt kierunkowy mierzy się od dodatniej półosi x, przeciwnie do ruchu wskazówek zegara.',
  'vectors.step.directionUpRight':
    'Kąt kierunkowy mierzy się od dodatniej półosi x. Jego tangens to współrzędna y podzielona przez współrzędną x.',
  'vectors.step.directionLeft':
    'Kąt kierunkowy mierzy się od dodatniej półosi x. Wektor jest zwrócony w lewo, więc do arcus tangensa dodaj {{offset}}.',
  'vectors.step.directionDownRight':
    'Kąt kierunkowy mierzy się od dodatniej półosi x. Arcus tangens jest tu ujemny, więc dodaj {{offset}}.',
  'vectors.step.horizontalComponent':
    'Cosinus kąta kierunkowego mówi, jaka część długości przypada na oś x.',
  'vectors.step.verticalComponent':
    'Sinus kąta kierunkowego mówi, jaka część długości przypada na oś y.',
  'vectors.step.dotProduct':
    'Aby obliczyć iloczyn skalarny, pomnóż odpowiednie współrzędne i dodaj iloczyny.',
  'vectors.step.perpendicular': 'Iloczyn skalarny jest równy zeru, więc wektory są prostopadłe.',
  'vectors.step.cosine':
    'Iloczyn skalarny podzielony przez iloczyn długości to cosinus kąta między wektorami.',
  'vectors.step.arccosine': 'Miarę kąta daje arcus cosinus.',
  'vectors.step.projectionFactor':
    'Rzut {{first}} na {{second}} to {{second}} razy pewna liczba. Jest nią iloczyn skalarny podzielony przez kwadrat długości {{second}}.',
  'vectors.step.projection': 'Pomnóż {{second}} przez tę liczbę, aby otrzymać rzut.',
  'vectors.step.determinant':
    'Zapisz iloczyn wektorowy jako wyznacznik: najpierw wektory jednostkowe osi, potem po jednym wierszu dla każdego wektora.',
  'vectors.step.minor':
    'Zakryj wiersz i kolumnę z wektorem {{unit}}. Pozostały wyznacznik daje odpowiednią współrzędną.',
  'vectors.step.negatedMinor':
    'Zakryj wiersz i kolumnę z wektorem {{unit}}. Znaki występują na przemian, więc ten wyznacznik weź z minusem.',
  'vectors.step.crossProduct':
    'Zapisz razem trzy współrzędne. Otrzymany wektor jest prostopadły do obu danych.',
  'vectors.step.zeroCrossProduct':
    'Wszystkie trzy współrzędne są zerami, więc jeden z wektorów to drugi pomnożony przez liczbę.',
  'vectors.step.noUnitVector':
    'Nie można dzielić przez długość równą zeru, więc wektor zerowy nie ma wektora jednostkowego.',
  'vectors.step.noDirection': 'Wektor zerowy nie wskazuje żadnej strony, więc nie ma kierunku.',
  'vectors.step.noAngle': 'Wektor zerowy nie ma kierunku, więc nie tworzy kąta z innym wektorem.',
  'vectors.step.noProjection': 'Wektor zerowy nie ma kierunku, więc nie można na niego rzutować.',
};
