import type { tutor as english } from '../en/tutor';
import type { Translation } from '../types';

export const tutor: Translation<typeof english> = {
  'check.title': 'Conferir resposta',
  'check.whichAnswer': 'O que você calculou?',
  'check.answerName': '{{label}} {{symbol}}',
  'check.yourAnswer': 'Sua resposta',
  'check.submit': 'Conferir',
  'check.claim.noSolution': 'Não há solução',
  'check.claim.infinite': 'Há infinitas',
  'check.heading.correct': 'Isso mesmo!',
  'check.heading.incorrect': 'Ainda não',
  'check.walkThrough': 'Ver passo a passo',
  'check.showSolution': 'Ver a solução',
  'check.format.number': 'Digite o valor exato ou um decimal arredondado.',
  'check.format.roots':
    'Digite todas as soluções, em qualquer ordem, separadas por ponto e vírgula.',
  'check.format.tuple': 'Digite as coordenadas assim: {{example}}.',
  'check.format.points': 'Digite cada ponto como {{example}}, em qualquer ordem.',
  'check.format.equation': 'Digite uma equação em {{x}} e {{y}}, em qualquer forma.',
  'check.format.template': 'Digite sua resposta na forma {{example}}.',
  'check.format.set': 'Digite intervalos ou uma desigualdade com a incógnita isolada.',
  'check.format.factors': 'Digite um produto de primos.',
  'check.format.expression': 'Digite uma expressão cuja única letra seja {{variable}}.',
  'check.issue.unsolved': 'Continue até a incógnita ficar isolada.',
  'check.issue.endOrder':
    'O extremo inferior deve ser menor que o superior. Confira a ordem e os sinais.',
  'check.issue.closedInfinity': 'Infinito não é um número, por isso esse extremo é sempre aberto.',
  'check.match.exact': 'Sua resposta confere exatamente. Muito bem!',
  'check.match.rounded': 'Sua resposta está certa até o último algarismo que você digitou.',
  'check.match.wrongForm':
    'É equivalente à resposta, mas ainda não está nesta forma. Continue reescrevendo.',
  'check.match.wrongUnit':
    'O número parece certo, mas a unidade não combina com ele. Confira a unidade.',
  'check.match.overRounded': 'Foi por pouco, mas você arredondou demais. Dê o valor exato.',
  'check.match.nearMiss': 'Foi por pouco. Calcule o valor exato.',
  'check.match.roundingError': 'Foi por pouco. Veja como você arredondou o último algarismo.',
  'check.match.wrongSign':
    'Quase: os números estão certos, mas um sinal não está. Confira cada sinal de menos.',
  'check.match.swappedOrder': 'Os números estão certos, mas a ordem está trocada.',
  'check.match.wrongConjunction':
    'Cada parte está certa. Uma solução precisa satisfazer as duas condições (“e”) ou basta uma (“ou”)?',
  'check.match.wrongEnds': 'Quase lá. Confira quais extremos pertencem ao conjunto.',
  'check.match.oppositeSet':
    'Os extremos estão certos, mas você pegou o lado contrário. Confira o sentido da desigualdade.',
  'check.match.notPrime':
    'O produto está certo, mas nem todos os fatores são primos. Continue fatorando.',
  'check.match.parallelLine':
    'A direção está certa, mas sua reta é paralela à correta. Confira o termo independente.',
  'check.match.wrongRadius':
    'O centro está certo. Confira o raio e lembre que ele aparece ao quadrado.',
  'check.match.missingItem': 'Você achou uma das duas respostas. Consegue achar a outra?',
  'check.match.extraItem':
    'Você tem a resposta certa e mais algo que não serve. Substitua cada valor para ver qual é.',
  'check.match.partlyRight': 'Uma parte está certa. Dê mais uma olhada no resto.',
  'check.match.wrong': 'Acontece com todo mundo. Tente de novo ou siga um passo de cada vez.',
  'check.otherSolution': 'Este problema tem mais uma solução. Consegue encontrá-la?',
  'check.otherPi':
    'Você usou {{typedPi}}. O Chalkstep está configurado com {{settingPi}}, por isso a resposta dele é um pouco diferente. Você pode mudar isso em Ajustes.',
};
