import type { planner as english } from '../../en/geometry/planner';
import type { Translation } from '../../types';

export const planner: Translation<typeof english> = {
  'planner.mode.symbols': '{{symbols}}',
  'planner.step.solveFor': 'Isole {{symbol}}.',
  'planner.step.positiveRoot': 'Isole {{symbol}}. A raiz pode ter os dois sinais; use a positiva.',
  'planner.step.negativeRoot': 'Isole {{symbol}}. A raiz pode ter os dois sinais; use a negativa.',
  'planner.step.angleFromRatio': 'Encontre o ângulo a partir do valor de {{ratio}}.',
  'planner.step.obtuseSine': 'Um ângulo e seu suplemento têm o mesmo seno. Use o obtuso.',
  'planner.step.obtuseTangent': 'A tangente é negativa, então o ângulo é obtuso.',
  'planner.step.cofunction':
    'Os quadrados do seno e do cosseno somam 1. Use isso para manter o valor exato.',
  'planner.step.obtuseCosine':
    'Os quadrados do seno e do cosseno somam 1. O ângulo é obtuso, então seu cosseno é negativo.',
  'planner.step.putInValues': 'Substitua os valores conhecidos. Só falta encontrar {{symbol}}.',
  'planner.step.putInAll':
    'Substitua o que você já tem, de modo que só falte encontrar {{symbol}}.',
  'planner.step.isolate': 'Simplifique a equação até isolar {{symbol}}.',
  'planner.step.squareAndIsolate':
    'Eleve os dois lados ao quadrado e simplifique até isolar {{symbol}}.',
  'planner.step.collect':
    'Elimine os parênteses e denominadores que houver e passe todos os termos para um lado.',
  'planner.step.squareAndCollect':
    'Eleve os dois lados ao quadrado, desenvolva e passe todos os termos para um lado.',
  'planner.step.discriminant': 'É uma equação do 2º grau em {{symbol}}. Calcule o discriminante.',
  'planner.step.quadraticPlus': 'Use a fórmula de Bhaskara com o sinal de mais.',
  'planner.step.quadraticMinus': 'Use a fórmula de Bhaskara com o sinal de menos.',
  'planner.step.takeRoot': 'Tire a raiz. Um comprimento é positivo.',
  'planner.step.numeric':
    'As fórmulas usuais não resolvem esta equação, então resolva-a numericamente: ajuste o valor até os dois lados coincidirem.',
  'planner.step.numericExact':
    'As fórmulas usuais não resolvem esta equação, então resolva-a numericamente. Substituindo o valor, você vê que ele é exato.',
  'planner.step.roundCount':
    'Os dados estão arredondados, então use o número inteiro mais próximo.',
  'planner.step.drop': 'O outro valor, {{result}}, não convém ao problema, então descarte-o.',
  'planner.step.dropByRule': 'Descarte o outro valor, {{result}}. {{reason}}',
  'planner.step.dropSwapped': 'O outro valor, {{result}}, dá a mesma figura com os nomes trocados.',
  'planner.error.positive': 'Digite um valor maior que 0.',
  'planner.error.count': 'Digite um número inteiro maior ou igual a 1.',
  'planner.error.angle': 'Digite um ângulo maior que {{min}} e menor que {{max}}.',
  'planner.error.derivedPositive':
    'Essa figura não existe. Estes valores dão {{result}}, mas o resultado deve ser maior que 0.',
  'planner.error.derivedCount':
    'Essa figura não existe. Estes valores dão {{result}}, mas o resultado deve ser um número inteiro.',
  'planner.error.derivedAngle':
    'Essa figura não existe. Estes valores dão {{result}}, mas esse ângulo deve ficar entre {{min}} e {{max}}.',
  'planner.error.ratio':
    'Estes valores dão {{result}}, mas nenhum ângulo tem seno ou cosseno maior que 1 ou menor que −1.',
  'planner.error.noRoot':
    'Essa figura não existe. Com estes dados, nenhum valor possível de {{symbol}} satisfaz {{formula}}.',
  'planner.error.tooThin':
    'Estes valores dão {{result}}, então a figura fica achatada ou é estreita demais para calcular.',
  'planner.error.contradiction': 'Estes valores se contradizem: não satisfazem {{formula}}.',
  'planner.error.clash': 'Não combina com os outros valores, que dão {{result}}.',
  'figure.error.addOneOf': 'Faltam dados. Acrescente um destes: {{symbols}}.',
  'figure.error.addMore': 'Faltam dados. Preencha mais valores.',
  'figure.note.addOneOf':
    'Estes valores não determinam a figura toda. Bastaria um destes: {{symbols}}.',
  'figure.note.addMore':
    'Estes valores não determinam a figura toda. O restante precisa de mais dados.',
  'figure.note.agrees': 'Os outros valores dão {{result}}, o que confere com o que você digitou.',
  'figure.note.pi': 'Calculado com {{value}} no lugar de {{pi}}, como você escolheu em Ajustes.',
};
