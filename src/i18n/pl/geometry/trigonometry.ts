import type { trigonometry as english } from '../../en/geometry/trigonometry';
import type { Translation } from '../../types';

export const trigonometry: Translation<typeof english> = {
  'trigonometry.ratio.sin': 'Sinus',
  'trigonometry.ratio.cos': 'Cosinus',
  'trigonometry.ratio.tan': 'Tangens',
  'trigonometry.ratio.cot': 'Cotangens',
  'trigonometry.quadrant': 'Ćwiartka',
  'trigonometry.quadrantName': 'ćwiartka {{numeral}}',
  'trigonometry.legs': 'Dwie przyprostokątne',
  'trigonometry.oppositeLeg': 'Przyprostokątna przeciwległa',
  'trigonometry.adjacentLeg': 'Przyprostokątna przyległa',
  'trigonometry.undefined': 'nie istnieje',
  'trigonometry.why.wholeTurns':
    'Pełne obroty niczego nie zmieniają, więc sprowadź kąt do zakresu jednego obrotu.',
  'trigonometry.why.referenceAngle':
    'Ramię końcowe kąta leży w {{numeral}} ćwiartce. Wyznacz kąt ostry, jaki tworzy ono z osią x.',
  'trigonometry.why.compoundAngle':
    'Zapisz {{split}} i skorzystaj ze wzoru na funkcję sumy lub różnicy kątów.',
  'trigonometry.why.sin':
    'Sinus to współrzędna y punktu, który kąt wyznacza na okręgu jednostkowym: dodatnia nad osią x, ujemna pod nią.',
  'trigonometry.why.cos':
    'Cosinus to współrzędna x tego punktu: dodatnia na prawo od osi y, ujemna na lewo.',
  'trigonometry.why.tan': 'Tangens to sinus podzielony przez cosinus.',
  'trigonometry.why.cot': 'Cotangens to cosinus podzielony przez sinus.',
  'trigonometry.why.undefined': 'Tutaj {{zero}}, więc ten iloraz nie istnieje.',
  'trigonometry.why.identity':
    'Punkt wyznaczony przez kąt leży na okręgu jednostkowym, więc z twierdzenia Pitagorasa wynika ta tożsamość.',
  'trigonometry.why.positiveRoot':
    'Wyznacz stąd {{ratio}}. W {{numeral}} ćwiartce wybierz wartość dodatnią.',
  'trigonometry.why.negativeRoot':
    'Wyznacz stąd {{ratio}}. W {{numeral}} ćwiartce wybierz wartość ujemną.',
  'trigonometry.why.acuteAngle':
    'Pomiń znak wartości i zastosuj funkcję odwrotną. Otrzymasz kąt, jaki ramię tworzy z osią x.',
  'trigonometry.why.placeInQuadrant': 'Odłóż ten kąt od osi x w {{numeral}} ćwiartce.',
  'trigonometry.error.range': 'Sinus i cosinus przyjmują tylko wartości od −1 do 1.',
  'trigonometry.error.notNegative': 'W {{numeral}} ćwiartce {{ratio}} nie może być ujemny.',
  'trigonometry.error.notPositive': 'W {{numeral}} ćwiartce {{ratio}} nie może być dodatni.',
};
