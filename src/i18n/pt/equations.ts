import type { equations as english } from '../en/equations';
import type { Translation } from '../types';

export const equations: Translation<typeof english> = {
  'polynomial.unknownInDenominator': 'Esta calculadora não aceita incógnita no denominador.',
  'polynomial.unknownUnderRoot':
    'Esta calculadora não aceita incógnita dentro de raiz nem com expoente fracionário.',
  'polynomial.unknownInExponent': 'Esta calculadora não aceita incógnita no expoente.',
  'polynomial.zeroExponent': 'O expoente de uma incógnita deve ser um inteiro positivo.',
  'polynomial.tooManyTerms':
    'Desenvolvida, a expressão tem termos demais. O limite é de {{limit}} em cada lado.',
  'polynomial.degreeTooHigh':
    'Uma potência da incógnita é alta demais. O Chalkstep resolve problemas do 1º e do 2º grau.',

  'equations.refusal.noEqualsSign': 'Uma equação precisa de um sinal de igual entre os dois lados.',
  'equations.refusal.severalSigns':
    'Uma equação tem um só sinal de igual e nenhum sinal de desigualdade.',
  'equations.refusal.noInequalitySign': 'Uma inequação precisa de um dos sinais <, ≤, > ou ≥.',
  'equations.refusal.inequalitySigns':
    'Uma inequação tem um ou dois dos sinais <, ≤, > e ≥, e nenhum sinal de igual.',
  'equations.refusal.noUnknown': 'Não há incógnita para calcular. Use uma letra, como x.',
  'equations.refusal.severalUnknowns':
    'Esta calculadora aceita uma só incógnita, e aqui há várias: {{letters}}.',
  'equations.refusal.notInXAndY': 'Escreva a equação só com x e y, sem {{letters}}.',
  'equations.refusal.degree':
    'Isto tem grau {{degree}}. O Chalkstep resolve problemas do 1º e do 2º grau.',
  'equations.refusal.doubleNotLinear':
    'Uma inequação simultânea deve ser do 1º grau. Resolva as duas partes separadamente.',
  'equations.refusal.parameterLetters':
    'Escreva a equação com a incógnita x e mais uma letra como parâmetro.',
  'equations.refusal.caseDegree':
    'Os casos dependem de uma equação de grau {{degree}} no parâmetro, que esta calculadora não resolve.',
  'equations.refusal.notParabola': 'Não é uma função quadrática. Escreva uma como y = x² − 2x − 3.',
  'equations.refusal.flatParabola':
    'Com a = 0, a função é constante, então o gráfico não é uma parábola.',
  'equations.refusal.sameX':
    'Os pontos {{first}} e {{second}} têm o mesmo x. Cada ponto precisa de um x diferente.',
  'equations.refusal.notLine': 'Não é a equação de uma reta. Escreva uma como 2x − 3y = 6.',
  'equations.refusal.zeroLine': 'Com A e B iguais a zero, não é a equação de uma reta.',
  'equations.refusal.notLinear':
    'Esta equação não é linear: tem uma potência ou um produto de incógnitas.',
  'equations.refusal.tooManyInSystem':
    'Esta calculadora aceita duas incógnitas, e aqui há mais: {{letters}}.',
  'equations.refusal.tooFewInSystem': 'Um sistema precisa de duas incógnitas, como x e y.',

  'equations.redirect.linear-equation': 'É do 1º grau; use “Equação do 1º grau”.',
  'equations.redirect.quadratic-equation': 'É do 2º grau; use “Equação do 2º grau”.',
  'equations.redirect.linear-inequality': 'É uma inequação do 1º grau; use “Inequação do 1º grau”.',
  'equations.redirect.quadratic-inequality':
    'É uma inequação do 2º grau; use “Inequação do 2º grau”.',
  'equations.redirect.linear-parameter':
    'É do 1º grau em x e tem outra letra; use “Equação do 1º grau com parâmetro”.',
  'equations.redirect.quadratic-parameter':
    'É do 2º grau em x e tem outra letra; use “Equação do 2º grau com parâmetro”.',
  'equations.redirect.linear-standard-form':
    'Tem duas incógnitas e descreve uma reta; use “Equação geral da reta”.',
  'equations.redirect.linear-slope-intercept':
    'Esta função é afim; use “Equação reduzida da reta”.',
  'equations.redirect.quadratic-standard-form':
    'Tem duas incógnitas e descreve uma parábola; use “Parábola na forma geral”.',
  'equations.redirect.circle-general-form':
    'Tem duas incógnitas e a forma da equação de uma circunferência; use “Equação geral da circunferência”.',

  'equations.status.noSolution': 'Não há solução.',
  'equations.status.allReals': 'Todo número real é solução.',
  'equations.status.inconsistentSystem': 'Este sistema não tem solução.',
  'equations.status.dependentSystem':
    'Este sistema tem infinitas soluções: todos os pontos de uma reta.',
  'equations.status.everyPair': 'Qualquer par de números é solução deste sistema.',
  'equations.status.collinearPoints': 'Os pontos são colineares; a parábola não existe.',
  'equations.status.levelWithVertex': 'O ponto está na altura do vértice; a parábola não existe.',
  'equations.status.noRealRoots': 'Esta equação não tem raízes reais.',

  'equations.mode.coefficients': 'Coeficientes',
  'equations.mode.text': 'Digitar',
  'equations.mode.bothSides': 'Os dois lados',
  'equations.mode.vertexPoint': 'Vértice e ponto',
  'equations.mode.threePoints': 'Três pontos',
  'equations.mode.pointSlope': 'Ponto e coef. angular',
  'equations.method.substitution': 'Substituição',
  'equations.method.elimination': 'Adição',
  'equations.method.graph': 'Gráfico',
  'equations.method.determinants': 'Determinantes',
  'equations.method.completingSquare': 'Completar quadrados',
  'equations.method.factoring': 'Fatoração',
  'equations.relation.less': 'Menor que',
  'equations.relation.lessOrEqual': 'Menor ou igual a',
  'equations.relation.greater': 'Maior que',
  'equations.relation.greaterOrEqual': 'Maior ou igual a',

  'equations.label.coefficient': 'Coeficiente',
  'equations.label.relation': 'Sinal de desigualdade',
  'equations.label.equation': 'Equação',
  'equations.label.inequality': 'Inequação',
  'equations.label.parameterEquation': 'Equação em x com um parâmetro',
  'equations.label.function': 'Função',
  'equations.label.firstEquation': 'Primeira equação',
  'equations.label.secondEquation': 'Segunda equação',
  'equations.label.firstUnknown': 'Primeira incógnita',
  'equations.label.secondUnknown': 'Segunda incógnita',
  'equations.label.point': 'Ponto',
  'equations.label.vertexCoordinate': 'Coordenada do vértice',
  'equations.label.solution': 'Solução',
  'equations.label.root': 'Raiz',
  'equations.label.solutions': 'Soluções',
  'equations.label.zeros': 'Zeros',
  'equations.label.standardForm': 'Forma geral',
  'equations.label.vertexForm': 'Forma canônica',
  'equations.label.factoredForm': 'Forma fatorada',
  'equations.label.line': 'Reta',
  'equations.label.xIntercept': 'Interseção com o eixo x',
  'equations.label.yIntercept': 'Interseção com o eixo y',
  'equations.label.monotonicity': 'Crescimento',
  'equations.label.increasing': 'Crescente',
  'equations.label.decreasing': 'Decrescente',
  'equations.label.constant': 'Constante',
  'equations.label.positive': 'Valores positivos',
  'equations.label.negative': 'Valores negativos',
  'equations.label.range': 'Conjunto imagem',
  'equations.label.discriminant': 'Discriminante',
  'equations.label.vertex': 'Vértice',
  'equations.label.slope': 'Coeficiente angular',

  'equations.case.two': 'Duas soluções',
  'equations.case.one': 'Uma solução',
  'equations.case.none': 'Sem solução',
  'equations.case.infinite': 'Infinitas soluções',
  'equations.where.positive': 'positiva para',
  'equations.where.negative': 'negativa para',
  'equations.where.increasing': 'crescente para',
  'equations.where.decreasing': 'decrescente para',
  'equations.value.noFactoredForm': 'não existe, pois não há raízes reais',
  'equations.value.alongAxis': 'todos os pontos, pois a reta é este eixo',
  'equations.value.parallelToAxis': 'não há, pois a reta é paralela a este eixo',
  'equations.value.verticalSlope': 'não existe, pois a reta é vertical',

  'equations.move.simplifyTerms': 'Faça as contas e acerte os sinais em cada termo.',
  'equations.move.clearFractions':
    'Multiplique os dois lados por {{factor}} para eliminar os denominadores.',
  'equations.move.expandSquare_one':
    'Desenvolva o quadrado: o quadrado do primeiro termo, duas vezes o primeiro pelo segundo e o quadrado do segundo.',
  'equations.move.expandSquare_many':
    'Desenvolva cada quadrado: o quadrado do primeiro termo, duas vezes o primeiro pelo segundo e o quadrado do segundo.',
  'equations.move.expandSquare_other':
    'Desenvolva cada quadrado: o quadrado do primeiro termo, duas vezes o primeiro pelo segundo e o quadrado do segundo.',
  'equations.move.expandPower':
    'A potência de uma expressão é a expressão multiplicada por ela mesma. Desenvolva esse produto.',
  'equations.move.multiplyBrackets':
    'Aplique a distributiva: cada termo de um fator vezes cada termo do outro.',
  'equations.move.multiplyOut_one': 'Aplique a distributiva para eliminar os parênteses.',
  'equations.move.multiplyOut_many': 'Aplique a distributiva para eliminar os parênteses.',
  'equations.move.multiplyOut_other': 'Aplique a distributiva para eliminar os parênteses.',
  'equations.move.dropAfterMinus_one':
    'Tire os parênteses. O sinal de menos na frente troca todos os sinais de dentro.',
  'equations.move.dropAfterMinus_many':
    'Tire os parênteses. Um sinal de menos na frente deles troca todos os sinais de dentro.',
  'equations.move.dropAfterMinus_other':
    'Tire os parênteses. Um sinal de menos na frente deles troca todos os sinais de dentro.',
  'equations.move.dropBracket_one': 'Nada multiplica os parênteses, então basta tirá-los.',
  'equations.move.dropBracket_many': 'Nada multiplica os parênteses, então basta tirá-los.',
  'equations.move.dropBracket_other': 'Nada multiplica os parênteses, então basta tirá-los.',
  'equations.move.combine': 'Reduza os termos semelhantes.',
  'equations.move.combineInBrackets': 'Reduza os termos semelhantes dentro dos parênteses.',
  'equations.move.simplifyInner':
    'Trabalhe de dentro para fora. Primeiro simplifique à parte o conteúdo de um dos parênteses internos.',
  'equations.move.simplifyNext': 'Simplifique do mesmo modo o conteúdo dos parênteses seguintes.',
  'equations.move.putInnerBack': 'Coloque o conteúdo simplificado de volta no seu lugar.',
  'equations.move.sort': 'Escreva os termos na ordem usual.',
  'equations.move.swap': 'Troque os lados para ter {{term}} à esquerda.',
  'equations.move.swapInequality':
    'Troque os lados para ter {{term}} à esquerda. O sinal de desigualdade se inverte junto com eles.',
  'equations.move.separate':
    'Passe os termos com {{unknown}} para a esquerda e os números para a direita. O termo que muda de lado troca de sinal.',
  'equations.move.separateFromOthers':
    'Junte os termos com {{unknown}} à esquerda e os demais à direita. O termo que muda de lado troca de sinal.',
  'equations.move.lettersLeft':
    'Passe as incógnitas para a esquerda e os números para a direita. O termo que muda de lado troca de sinal.',
  'equations.move.allLeft':
    'Passe todos os termos para a esquerda, deixando zero à direita. O termo que muda de lado troca de sinal.',
  'equations.move.divide': 'Divida os dois lados por {{divisor}}, o coeficiente de {{term}}.',
  'equations.move.divideByPositive':
    'Divida os dois lados por {{divisor}}. Dividir por um número positivo mantém o sentido da desigualdade.',
  'equations.move.divideByNegative':
    'Divida os dois lados por {{divisor}}. Dividir por um número negativo inverte o sentido da desigualdade.',
  'equations.move.multiplyToWhole':
    'Multiplique os dois lados por {{factor}} para obter os coeficientes mais simples.',
  'equations.move.reduce': 'Divida os dois lados pelo fator comum {{divisor}}.',
  'equations.move.negate': 'Troque o sinal de todos os termos para que o primeiro fique positivo.',
  'equations.move.alreadySolved': 'A incógnita {{unknown}} já está isolada.',
  'equations.cancel.add.left': 'Some {{term}} aos dois lados para cancelar esse termo à esquerda.',
  'equations.cancel.add.right': 'Some {{term}} aos dois lados para cancelar esse termo à direita.',
  'equations.cancel.add.middle': 'Some {{term}} às três partes para cancelar esse termo no meio.',
  'equations.cancel.subtract.left':
    'Subtraia {{term}} dos dois lados para cancelar esse termo à esquerda.',
  'equations.cancel.subtract.right':
    'Subtraia {{term}} dos dois lados para cancelar esse termo à direita.',
  'equations.cancel.subtract.middle':
    'Subtraia {{term}} das três partes para cancelar esse termo no meio.',
  'equations.double.clearFractions':
    'Multiplique as três partes por {{factor}} para eliminar os denominadores.',
  'equations.double.divideByPositive':
    'Divida as três partes por {{divisor}}. Dividir por um número positivo mantém o sentido das duas desigualdades.',
  'equations.double.divideByNegative':
    'Divida as três partes por {{divisor}}. Dividir por um número negativo inverte o sentido das duas desigualdades.',
  'equations.double.reverse': 'Leia da direita para a esquerda, em ordem crescente.',
  'equations.double.split':
    'Uma inequação simultânea reúne duas inequações que devem valer ao mesmo tempo. Resolva uma de cada vez.',
  'equations.double.inFirst': 'Primeira inequação. {{sentence}}',
  'equations.double.inSecond': 'Segunda inequação. {{sentence}}',
  'equations.double.overlap':
    'Escreva como intervalo os números que atendem às duas condições. O colchete inclui o extremo, e o parêntese o exclui.',
  'equations.double.noOverlap': 'Nenhum número atende às duas condições ao mesmo tempo.',
  'equations.linear.interval':
    'Escreva esses números como intervalo. O colchete inclui o extremo, e o parêntese o exclui.',
  'equations.linear.alwaysTrue':
    'Não sobrou {{unknown}}, e a sentença é verdadeira. Logo, ela vale para qualquer valor de {{unknown}}.',
  'equations.linear.neverTrue':
    'Não sobrou {{unknown}}, e a sentença é falsa. Logo, nenhum valor de {{unknown}} a torna verdadeira.',
  'equations.check':
    'Confira: substitua {{unknown}} por {{value}}. Os dois lados dão o mesmo resultado.',

  'equations.discriminant.coefficients': 'Identifique os coeficientes, cada um com seu sinal.',
  'equations.discriminant.compute': 'O discriminante (delta) indica quantas raízes reais existem.',
  'equations.discriminant.negative':
    'O discriminante é negativo e não tem raiz quadrada real, então não há raízes reais.',
  'equations.discriminant.zero': 'O discriminante é zero, então há uma raiz dupla.',
  'equations.discriminant.firstRoot':
    'O discriminante é positivo, então há duas raízes. A fórmula de Bhaskara dá a primeira.',
  'equations.discriminant.secondRoot': 'O outro sinal antes da raiz quadrada dá a segunda raiz.',
  'equations.discriminant.stableRoot':
    'Para esta raiz, a fórmula usual subtrai números quase iguais e perde algarismos. Escrita assim, ela não perde.',
  'equations.discriminant.vertex': 'Os mesmos números dão o vértice da parábola.',
  'equations.discriminant.complexPair':
    'Nos números complexos, em que {{rule}}, a equação tem este par de raízes.',
  'equations.square.alreadyPerfect':
    'O lado esquerdo é um trinômio quadrado perfeito: os termos das pontas são quadrados, e o do meio é o dobro do produto das bases.',
  'equations.square.complete':
    'A metade do coeficiente de {{unknown}} é {{half}}. Some {{square}} aos dois lados para completar o quadrado.',
  'equations.square.write':
    'Agora o lado esquerdo é um trinômio quadrado perfeito. Escreva-o como um quadrado.',
  'equations.square.negative':
    'O quadrado de um número real nunca é negativo, então não há raízes reais.',
  'equations.square.unstable':
    'Com estes números, completar o quadrado perde algarismos demais no arredondamento. Continue com o discriminante.',
  'equations.square.zero': 'Um quadrado só é zero se a base for zero.',
  'equations.square.takeRoot':
    'Tire a raiz quadrada dos dois lados. Um número e seu oposto têm o mesmo quadrado, então valem os dois sinais.',
  'equations.alternatives.move':
    'Em cada equação, passe o número para a direita e troque o sinal dele.',
  'equations.alternatives.divide': 'Divida cada equação pelo coeficiente de {{unknown}}.',
  'equations.factoring.impossible':
    'Não dá para fatorar o lado esquerdo com números racionais, então continue com o discriminante.',
  'equations.factoring.commonUnknown':
    'Os dois termos têm o fator {{unknown}}, então coloque-o em evidência.',
  'equations.factoring.differenceOfSquares':
    'A diferença de dois quadrados é o produto da soma pela diferença das bases.',
  'equations.factoring.findPair':
    'Procure dois números com produto {{product}} e soma {{sum}}. São {{first}} e {{second}}, e cada um entra em um fator.',
  'equations.factoring.split':
    'O produto dos coeficientes das pontas é {{product}}. Dois números com esse produto e soma {{sum}} são {{first}} e {{second}}. Use-os para separar o termo do meio.',
  'equations.factoring.group':
    'Coloque em evidência um fator comum nos dois primeiros termos e outro nos dois últimos.',
  'equations.factoring.commonBracket':
    'As duas partes têm a mesma expressão entre parênteses, então coloque-a em evidência.',
  'equations.factoring.zeroProduct': 'Um produto só é zero se um dos fatores for zero.',

  'equations.opening.upward.crosses':
    'O coeficiente de {{square}} é positivo, então a concavidade é para cima. A parábola fica abaixo do eixo entre os zeros e acima dele fora desse intervalo.',
  'equations.opening.upward.touches':
    'O coeficiente de {{square}} é positivo, então a concavidade é para cima. A parábola toca o eixo no zero da função e fica acima dele nos demais pontos.',
  'equations.opening.upward.misses':
    'O coeficiente de {{square}} é positivo, então a concavidade é para cima. Como não há zeros, a parábola fica sempre acima do eixo.',
  'equations.opening.downward.crosses':
    'O coeficiente de {{square}} é negativo, então a concavidade é para baixo. A parábola fica acima do eixo entre os zeros e abaixo dele fora desse intervalo.',
  'equations.opening.downward.touches':
    'O coeficiente de {{square}} é negativo, então a concavidade é para baixo. A parábola toca o eixo no zero da função e fica abaixo dele nos demais pontos.',
  'equations.opening.downward.misses':
    'O coeficiente de {{square}} é negativo, então a concavidade é para baixo. Como não há zeros, a parábola fica sempre abaixo do eixo.',
  'equations.inequality.findZeros':
    'O lado esquerdo só pode mudar de sinal onde vale zero, então encontre primeiro os zeros.',
  'equations.inequality.above':
    'O lado esquerdo deve ser positivo, então servem os números em que a parábola fica acima do eixo.',
  'equations.inequality.onOrAbove':
    'O lado esquerdo deve ser positivo ou zero, então servem os números em que a parábola fica acima do eixo ou o toca.',
  'equations.inequality.below':
    'O lado esquerdo deve ser negativo, então servem os números em que a parábola fica abaixo do eixo.',
  'equations.inequality.onOrBelow':
    'O lado esquerdo deve ser negativo ou zero, então servem os números em que a parábola fica abaixo do eixo ou o toca.',

  'equations.parameter.factorOut': 'Coloque {{x}} em evidência para ver seu coeficiente.',
  'equations.parameter.factorOutPowers':
    'Coloque cada potência de {{x}} em evidência para ver seu coeficiente.',
  'equations.parameter.coefficientZeros':
    'Não se pode dividir por zero, então encontre primeiro os valores de {{parameter}} que anulam o coeficiente de {{x}}.',
  'equations.parameter.divide':
    'Para qualquer outro valor de {{parameter}}, divida pelo coeficiente de {{x}}. Isso dá uma única solução.',
  'equations.parameter.neverZero':
    'Nenhum valor de {{parameter}} anula o coeficiente de {{x}}, então dividir por ele sempre dá uma única solução.',
  'equations.parameter.alreadySolved': 'Há uma única solução para cada valor de {{parameter}}.',
  'equations.parameter.withoutX':
    'A equação não depende de {{x}}. Com estes valores de {{parameter}}, ela vale para todo {{x}}; com os demais, é falsa.',
  'equations.parameter.linearCase.one':
    'Para {{condition}}, a equação é do 1º grau e tem uma solução.',
  'equations.parameter.linearCase.none':
    'Para {{condition}}, a equação é falsa para todo {{x}}, então não tem solução.',
  'equations.parameter.linearCase.infinite':
    'Para {{condition}}, a equação vale para todo {{x}}, então tem infinitas soluções.',
  'equations.parameter.leadingZeros':
    'Quando o coeficiente de {{square}} é zero, a equação não é do 2º grau. Encontre primeiro esses valores de {{parameter}}.',
  'equations.parameter.discriminantZeros':
    'O discriminante só pode mudar de sinal onde vale zero. Encontre esses valores de {{parameter}}. Em cada intervalo que eles determinam, basta testar um valor para saber o sinal.',
  'equations.parameter.twoRoots':
    'Quando a equação é do 2º grau e o discriminante é positivo, a fórmula de Bhaskara dá duas soluções.',
  'equations.parameter.doubleRoot':
    'Quando a equação é do 2º grau e o discriminante é zero, a fórmula de Bhaskara dá uma solução.',
  'equations.parameter.noRoots': 'Quando o discriminante é negativo, não há solução real.',

  'equations.function.toStandardForm': 'Passe para a forma geral. {{sentence}}',
  'equations.function.toSlopeForm': 'Passe para a equação reduzida. {{sentence}}',
  'equations.parabola.zerosFromFactors':
    'As raízes são os valores que anulam a função. Elas aparecem na forma fatorada.',
  'equations.parabola.factoredForm': 'As raízes dão a forma fatorada.',
  'equations.parabola.readVertex':
    'A função está na forma canônica {{pattern}}, então basta ler o vértice.',
  'equations.parabola.vertexX':
    'O vértice fica no eixo de simetria da parábola, que dá sua primeira coordenada.',
  'equations.parabola.vertexY': 'A segunda coordenada é o valor da função nesse ponto.',
  'equations.parabola.vertexForm': 'O vértice dá a forma canônica.',
  'equations.parabola.yIntercept':
    'O gráfico corta o eixo vertical onde {{variable}} vale zero. Ali só sobra o termo independente da forma geral.',
  'equations.parabola.fromVertex':
    'As coordenadas do vértice são {{p}} e {{q}}. O ponto {{P}} está na parábola, então satisfaz a forma canônica.',
  'equations.parabola.solveForA': 'Isole {{a}}.',
  'equations.parabola.threeConditions':
    'Cada ponto está na parábola, então substitua suas coordenadas em {{pattern}}.',
  'equations.parabola.eliminateConstant':
    'Subtraia a primeira equação das outras duas. Sobram duas equações sem {{c}}.',
  'equations.parabola.findConstant':
    'Conhecendo {{a}} e {{b}}, você obtém {{c}} pela equação do ponto {{A}}.',
  'equations.parabola.writeEquation': 'Escreva a equação da parábola com esses valores.',
  'equations.monotonicity.upward':
    'Com a concavidade para cima, a função decresce até o vértice e depois cresce.',
  'equations.monotonicity.downward':
    'Com a concavidade para baixo, a função cresce até o vértice e depois decresce.',
  'equations.range.upward':
    'O vértice é o ponto de mínimo, então a função assume todos os valores dali para cima.',
  'equations.range.downward':
    'O vértice é o ponto de máximo, então a função assume todos os valores dali para baixo.',
  'equations.line.pointSlope':
    'De {{P}} até qualquer outro ponto da reta, a variação vertical é o coeficiente angular vezes a variação horizontal. Substitua o ponto e o coeficiente angular.',
  'equations.line.readSlope':
    'Na equação reduzida, o número que multiplica {{variable}} é o coeficiente angular {{m}}. O coeficiente linear {{b}} indica onde a reta corta o eixo vertical.',
  'equations.line.increasing':
    'O coeficiente angular é positivo, então a reta sobe da esquerda para a direita: a função é crescente.',
  'equations.line.decreasing':
    'O coeficiente angular é negativo, então a reta desce da esquerda para a direita: a função é decrescente.',
  'equations.line.constant':
    'O coeficiente angular é zero, então a reta é horizontal: a função é constante.',
  'equations.line.vertical':
    'Todos os pontos desta reta têm o mesmo {{variable}}, então ela é vertical. Não tem coeficiente angular nem é o gráfico de uma função.',
  'equations.line.xIntercept': 'A reta corta o eixo horizontal onde {{output}} vale zero.',

  'equations.system.inFirst': 'Primeira equação. {{sentence}}',
  'equations.system.inSecond': 'Segunda equação. {{sentence}}',
  'equations.system.fromLines':
    'Um ponto das duas retas satisfaz as duas equações, então resolva o sistema formado por elas.',
  'equations.system.putIntoFirst':
    'Substitua {{letter}} por {{value}} na primeira equação para encontrar {{unknown}}.',
  'equations.system.putIntoSecond':
    'Substitua {{letter}} por {{value}} na segunda equação para encontrar {{unknown}}.',
  'equations.system.alwaysTrue':
    'Não sobrou incógnita, e a igualdade é verdadeira. Logo, as duas equações dizem o mesmo, e toda solução de uma é solução da outra.',
  'equations.system.neverTrue':
    'Não sobrou incógnita, e a igualdade é falsa. Logo, as equações se contradizem.',
  'equations.system.falseEquation':
    'Uma equação não tem incógnita e é falsa, então nenhum par de números a satisfaz.',
  'equations.system.trueEquation':
    'Uma equação verdadeira e sem incógnita vale para qualquer par de números, então não exclui nenhum.',
  'equations.system.unstable':
    'Com estes números, o método escolhido perde algarismos demais no arredondamento. Com determinantes, isso não acontece.',
  'equations.system.checkFirst':
    'Confira: substitua os dois valores na primeira equação. Os dois lados dão o mesmo resultado.',
  'equations.system.checkSecond': 'Confira a segunda equação do mesmo jeito.',
  'equations.substitution.choose': 'É nela que fica mais fácil isolar uma incógnita: {{unknown}}.',
  'equations.substitution.putBack':
    'Substitua {{unknown}} por {{value}} na expressão de {{letter}}.',
  'equations.graph.plot':
    'Estes dois pontos a satisfazem. Marque-os e trace a reta que passa por eles.',
  'equations.graph.read':
    'O ponto de interseção está nas duas retas, então satisfaz as duas equações. Leia-o no gráfico.',
  'equations.graph.offGrid':
    'O ponto de interseção das retas satisfaz as duas equações. Ele fica entre as linhas da malha, então calcule-o para ter os valores exatos.',
  'equations.graph.parallel': 'As retas são paralelas, então não têm ponto em comum.',
  'equations.graph.identical':
    'As duas equações dão a mesma reta, então todos os pontos dela são soluções do sistema.',
  'equations.determinants.main':
    'Os coeficientes das incógnitas formam o determinante principal. Multiplique em cada diagonal e subtraia.',
  'equations.determinants.replace': 'Troque a coluna de {{unknown}} pelos termos independentes.',
  'equations.determinants.divide':
    'O determinante principal não é zero, então a regra de Cramer dá {{unknown}}.',
  'equations.determinants.allZero':
    'Os três determinantes são zero, então as duas equações dizem o mesmo.',
  'equations.determinants.onlyMainZero':
    'O determinante principal é zero, mas outro não é, então as equações se contradizem.',
  'equations.elimination.notNeeded':
    'Uma equação tem só uma incógnita, então não há o que eliminar. Comece por ela.',
  'equations.elimination.scaleFirst':
    'Multiplique a primeira equação por {{first}} para que os coeficientes de {{letter}} fiquem iguais ou opostos.',
  'equations.elimination.scaleSecond':
    'Multiplique a segunda equação por {{second}} para que os coeficientes de {{letter}} fiquem iguais ou opostos.',
  'equations.elimination.scaleBoth':
    'Multiplique a primeira equação por {{first}} e a segunda por {{second}} para que os coeficientes de {{letter}} fiquem iguais ou opostos.',
  'equations.elimination.add':
    'Os termos com {{letter}} são opostos, então some as equações para eliminá-los.',
  'equations.elimination.subtract':
    'Os termos com {{letter}} são iguais, então subtraia a segunda equação da primeira para eliminá-los.',
};
