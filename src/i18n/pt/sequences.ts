import type { sequences as english } from '../en/sequences';
import type { Translation } from '../types';

export const sequences: Translation<typeof english> = {
  'sequences.firstTerm': 'Primeiro termo',
  'sequences.difference': 'Razão',
  'sequences.ratio': 'Razão',
  'sequences.position': 'Posição',
  'sequences.extraPosition': 'Outra posição',
  'sequences.term': 'Termo',
  'sequences.sum': 'Soma',
  'sequences.firstTerms': 'Primeiros termos',
  'sequences.generalFormula': 'Termo geral',
  'sequences.why.difference': 'A razão da PA é um termo menos o anterior.',
  'sequences.why.ratio': 'A razão da PG é um termo dividido pelo anterior.',
  'sequences.why.sameDifference':
    'A diferença entre cada termo e o anterior é sempre a mesma, então a progressão é aritmética.',
  'sequences.why.sameRatio':
    'Cada termo é o anterior multiplicado por um mesmo número, então a progressão é geométrica.',
  'sequences.why.arithmeticTerm': 'A cada posição depois da primeira, soma-se a razão uma vez.',
  'sequences.why.arithmeticGap': 'De um termo a outro, soma-se a razão uma vez a cada posição.',
  'sequences.why.arithmeticSum':
    'A soma é o número de termos vezes a média entre o primeiro e o último.',
  'sequences.why.geometricTerm':
    'A cada posição depois da primeira, multiplica-se pela razão uma vez.',
  'sequences.why.geometricGap':
    'De um termo a outro mais adiante, multiplica-se pela razão uma vez a cada posição.',
  'sequences.why.geometricSum':
    'A razão não é 1, então use a fórmula da soma dos termos de uma PG.',
  'sequences.why.constantSum': 'Com razão 1, todos os termos são iguais ao primeiro.',
  'sequences.why.seriesSum':
    'Com a razão entre −1 e 1, os termos se aproximam de 0, e a série converge para esta soma.',
  'sequences.why.generalFormula': 'Para o termo geral, deixe {{symbol}} como letra.',
  'sequences.error.zero': 'Em uma progressão geométrica, nem os termos nem a razão podem ser 0.',
  'sequences.error.zeroSum':
    'A soma de uma série geométrica não pode ser 0, porque o primeiro termo não é 0.',
  'sequences.error.diverges':
    'A razão não está estritamente entre −1 e 1, então a série diverge e não tem soma.',
  'sequences.error.noRatio':
    'Nenhuma razão real serve: termos separados por um número par de posições devem ter o mesmo sinal.',
  'sequences.error.notATerm':
    'Este valor não é termo da progressão: ele não aparece em nenhuma posição.',
  'sequences.error.noPosition':
    'A posição deve ser um número inteiro maior ou igual a 1 que dê exatamente este valor, com seu sinal. Não existe nenhum.',
  'sequences.error.repeatedTerm':
    'Esta progressão repete esse valor sem parar, então ele não tem uma posição única.',
  'sequences.error.samePosition':
    'Um termo só não determina uma progressão. Informe duas posições diferentes.',
  'sequences.error.cancellingTerms':
    'Com razão −1, um número par de termos sempre soma 0, então a soma não permite achar o primeiro termo.',
  'sequences.error.positionLimit': 'A posição pode ser no máximo 10^15.',
  'sequences.error.notArithmetic':
    'Estes termos não formam uma progressão aritmética. Com a mesma razão, teríamos {{term}}.',
  'sequences.error.notGeometric':
    'Estes termos não formam uma progressão geométrica. Com a mesma razão, teríamos {{term}}.',
};
