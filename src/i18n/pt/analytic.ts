import type { analytic as english } from '../en/analytic';
import type { Translation } from '../types';

export const analytic: Translation<typeof english> = {
  'analytic.mode.coordinates': 'Coordenadas',
  'analytic.mode.bothEnds': 'Os dois extremos',
  'analytic.mode.endpoint': 'Extremo e ponto médio',
  'analytic.mode.general': 'Equação geral',
  'analytic.mode.text': 'Equação digitada',
  'analytic.mode.slope': 'Equação reduzida',
  'analytic.mode.points': 'Dois pontos',

  'analytic.label.line': 'Reta',
  'analytic.label.circle': 'Circunferência',
  'analytic.label.firstCircle': 'Primeira circunferência',
  'analytic.label.secondCircle': 'Segunda circunferência',
  'analytic.label.midpoint': 'Ponto médio',
  'analytic.label.center': 'Centro',
  'analytic.label.radius': 'Raio',
  'analytic.label.vertex': 'Vértice',
  'analytic.label.symmetryCenter': 'Centro de simetria',
  'analytic.label.image': 'Imagem',
  'analytic.label.intersection': 'Interseção',
  'analytic.label.distance': 'Distância',
  'analytic.label.distanceFromCenter': 'Distância ao centro',
  'analytic.label.distanceOfCenters': 'Distância entre os centros',
  'analytic.label.foot': 'Ponto mais próximo na reta',
  'analytic.label.position': 'Posição relativa',
  'analytic.label.area': 'Área',
  'analytic.label.commonPoints': 'Pontos comuns',
  'analytic.label.standardForm': 'Equação reduzida',
  'analytic.label.tangent': 'Tangente',
  'analytic.label.contactPoint': 'Ponto de tangência',

  'analytic.answer.none': 'Nenhum',
  'analytic.answer.all': 'Todos os pontos da circunferência',

  'analytic.error.samePoints':
    '{{first}} e {{second}} são o mesmo ponto. Digite pontos diferentes.',
  'analytic.error.samePointsOfLine': 'Os dois pontos coincidem, então não determinam uma reta.',
  'analytic.error.pointAtVertex': 'Este ponto coincide com o vértice, então não há ângulo.',
  'analytic.error.pointAtCenter': 'Este ponto coincide com o centro, então o raio seria 0.',
  'analytic.error.zeroCoefficients':
    'A e B não podem ser ambos 0, porque uma reta precisa de x ou de y.',
  'analytic.error.notLinear':
    'Não é uma reta, porque tem uma potência ou um produto das incógnitas.',
  'analytic.error.noUnknown': 'Não é uma reta, porque não sobra nem x nem y.',
  'analytic.error.radiusNotPositive': 'O raio deve ser maior que zero.',
  'analytic.error.noSquares':
    'Não é uma circunferência. A equação precisa de x² e y², sem potências maiores.',
  'analytic.error.mixedTerm': 'Não é uma circunferência, porque tem um termo em xy.',
  'analytic.error.unequalSquares':
    'Não é uma circunferência, porque x² e y² têm coeficientes diferentes.',
  'analytic.error.singlePoint': 'É um único ponto, não uma circunferência: o raio seria 0.',
  'analytic.error.noPoints':
    'Não é uma circunferência: nenhum ponto satisfaz a equação, porque r² seria negativo.',

  'analytic.message.parallelLines': 'As retas são paralelas, então nunca se cruzam.',
  'analytic.message.identicalLines':
    'As duas equações descrevem a mesma reta, então todos os seus pontos são comuns.',
  'analytic.message.noAngle': 'As retas têm a mesma direção, então não há ângulo para dividir.',
  'analytic.message.collinear': 'Os pontos são colineares; a circunferência não existe.',
  'analytic.message.tooFarApart':
    'A distância entre os pontos é maior que o diâmetro; essa circunferência não existe.',
  'analytic.message.noTangent':
    'O ponto é interno à circunferência, então nenhuma tangente passa por ele.',
  'analytic.note.ownParallel': 'O ponto está na reta dada, então a paralela é a própria reta.',
  'analytic.note.sameDirection': 'As retas têm a mesma direção.',

  'analytic.position.pointLine.on': 'O ponto pertence à reta.',
  'analytic.position.pointLine.above': 'O ponto está acima da reta.',
  'analytic.position.pointLine.below': 'O ponto está abaixo da reta.',
  'analytic.position.pointLine.left': 'O ponto está à esquerda da reta.',
  'analytic.position.pointLine.right': 'O ponto está à direita da reta.',
  'analytic.position.twoLines.intersecting': 'As retas são concorrentes, não perpendiculares.',
  'analytic.position.twoLines.perpendicular': 'As retas são perpendiculares.',
  'analytic.position.twoLines.parallel': 'As retas são paralelas.',
  'analytic.position.twoLines.identical': 'As retas são coincidentes.',
  'analytic.position.threePoints.collinear': 'Os pontos são colineares.',
  'analytic.position.threePoints.triangle': 'Os pontos formam um triângulo.',
  'analytic.position.twoCircles.disjoint': 'As circunferências são externas.',
  'analytic.position.twoCircles.externalTangent': 'As circunferências são tangentes externas.',
  'analytic.position.twoCircles.intersecting': 'As circunferências são secantes.',
  'analytic.position.twoCircles.internalTangent': 'As circunferências são tangentes internas.',
  'analytic.position.twoCircles.contained': 'Uma circunferência é interna à outra.',
  'analytic.position.twoCircles.concentric': 'As circunferências são concêntricas.',
  'analytic.position.twoCircles.identical': 'As circunferências são coincidentes.',
  'analytic.position.circleLine.disjoint': 'A reta é externa.',
  'analytic.position.circleLine.tangent': 'A reta é tangente.',
  'analytic.position.circleLine.secant': 'A reta é secante.',
  'analytic.position.circlePoint.inside': 'O ponto é interno à circunferência.',
  'analytic.position.circlePoint.on': 'O ponto pertence à circunferência.',
  'analytic.position.circlePoint.outside': 'O ponto é externo à circunferência.',

  'analytic.reason.pointLine.on': 'O ponto tem exatamente essa coordenada, então pertence à reta.',
  'analytic.reason.pointLine.above': 'O ponto tem ordenada maior, então está acima da reta.',
  'analytic.reason.pointLine.below': 'O ponto tem ordenada menor, então está abaixo da reta.',
  'analytic.reason.pointLine.left': 'O ponto tem abscissa menor, então está à esquerda da reta.',
  'analytic.reason.pointLine.right': 'O ponto tem abscissa maior, então está à direita da reta.',
  'analytic.reason.twoLines.intersecting':
    'Os coeficientes angulares são diferentes, então as retas se cruzam. O produto deles não é −1, logo o ângulo não é reto.',
  'analytic.reason.twoLines.perpendicular':
    'O produto dos coeficientes angulares é −1, então as retas se cruzam em ângulo reto.',
  'analytic.reason.twoLines.parallel':
    'As retas têm a mesma direção, mas cortam o eixo em pontos diferentes, então são paralelas.',
  'analytic.reason.twoLines.identical':
    'As retas têm a mesma direção e cortam o eixo no mesmo ponto, então coincidem.',
  'analytic.reason.threePoints.collinear':
    'O determinante é zero, então os três pontos estão alinhados.',
  'analytic.reason.threePoints.triangle':
    'O determinante não é zero, então os três pontos formam um triângulo.',
  'analytic.reason.twoCircles.disjoint':
    'A distância entre os centros é maior que a soma dos raios, então as circunferências são externas.',
  'analytic.reason.twoCircles.externalTangent':
    'A distância entre os centros é igual à soma dos raios, então as circunferências são tangentes externas.',
  'analytic.reason.twoCircles.intersecting':
    'A distância entre os centros fica entre a diferença e a soma dos raios, então as circunferências se cruzam em dois pontos.',
  'analytic.reason.twoCircles.internalTangent':
    'A distância entre os centros é igual à diferença dos raios, então as circunferências são tangentes internas.',
  'analytic.reason.twoCircles.contained':
    'A distância entre os centros é menor que a diferença dos raios, então uma circunferência é interna à outra.',
  'analytic.reason.twoCircles.concentric':
    'As circunferências têm o mesmo centro e raios diferentes, então são concêntricas.',
  'analytic.reason.twoCircles.identical':
    'As circunferências têm o mesmo centro e o mesmo raio, então coincidem.',
  'analytic.reason.circleLine.disjoint':
    'A distância é maior que o raio, então a reta é externa à circunferência.',
  'analytic.reason.circleLine.tangent':
    'A distância é igual ao raio, então a reta toca a circunferência em um ponto.',
  'analytic.reason.circleLine.secant':
    'A distância é menor que o raio, então a reta corta a circunferência em dois pontos.',
  'analytic.reason.circlePoint.inside':
    'A distância é menor que o raio, então o ponto é interno à circunferência.',
  'analytic.reason.circlePoint.on':
    'A distância é igual ao raio, então o ponto pertence à circunferência.',
  'analytic.reason.circlePoint.outside':
    'A distância é maior que o raio, então o ponto é externo à circunferência.',

  'analytic.step.distance':
    'O teorema de Pitágoras dá a distância entre {{start}} e {{end}}. Os catetos são as diferenças entre as coordenadas.',
  'analytic.step.midpoint':
    'O ponto médio de {{segment}} fica no meio do caminho entre os extremos, então calcule a média das coordenadas deles.',
  'analytic.step.halfway': '{{center}} fica no meio do caminho entre {{point}} e {{image}}.',
  'analytic.step.solveForPoint': 'Isole as coordenadas de {{image}}.',
  'analytic.step.translate':
    'Para transladar {{point}} por {{vector}}, some as componentes do vetor às coordenadas do ponto.',
  'analytic.step.areaDeterminant':
    'Calcule o determinante dos dois vetores. Ele só é zero se os dois estiverem sobre a mesma reta.',
  'analytic.step.triangleArea': 'A área entre os três pontos é a metade do módulo do determinante.',

  'analytic.step.slope':
    'O coeficiente angular é a variação vertical dividida pela horizontal, de {{start}} até {{end}}.',
  'analytic.step.sameX':
    '{{start}} e {{end}} têm a mesma abscissa, então a reta que passa por eles é vertical e não tem coeficiente angular.',
  'analytic.step.readSlope':
    'Com y isolado, o coeficiente angular de {{line}} é o número que multiplica x.',
  'analytic.step.noSlope':
    'A equação de {{line}} não tem y, então a reta é vertical e não tem coeficiente angular.',
  'analytic.step.solveForY': 'Isole y na equação de {{line}} para obter a equação reduzida.',
  'analytic.step.solveForX': 'Isole x na equação de {{line}}.',
  'analytic.step.generalForm':
    'Passe todos os termos para um lado para obter a equação geral de {{line}}.',
  'analytic.step.scaledGeneralForm':
    'Multiplique os dois lados por {{factor}} e passe todos os termos para um lado para obter a equação geral de {{line}}.',
  'analytic.step.divideLine':
    'Divida os dois lados por {{divisor}} para obter a equação geral mais simples.',
  'analytic.step.multiplyLine':
    'Multiplique os dois lados por {{factor}} para obter a equação geral mais simples.',
  'analytic.step.readCoefficients': 'Identifique os coeficientes da equação geral de {{line}}.',
  'analytic.step.vertical':
    'Na reta vertical {{line}}, todos os pontos têm a abscissa de {{point}}.',
  'analytic.step.horizontal':
    'Na reta horizontal {{line}}, todos os pontos têm a ordenada de {{point}}.',
  'analytic.step.pointSlope':
    'A reta {{line}} tem esse coeficiente angular e passa por {{point}}, então use a equação fundamental da reta.',
  'analytic.step.expandPointSlope':
    'Aplique a distributiva e isole y para obter a equação reduzida.',
  'analytic.step.parallelSlope': 'Retas paralelas têm o mesmo coeficiente angular.',
  'analytic.step.alsoVertical': 'A reta {{line}} é paralela a {{base}}, então também é vertical.',
  'analytic.step.perpendicularSlope':
    'A reta {{line}} é perpendicular a {{base}}, então seu coeficiente angular é o oposto do inverso.',
  'analytic.step.perpendicularToVertical':
    'Como {{base}} é vertical, a perpendicular {{line}} é horizontal.',
  'analytic.step.perpendicularToHorizontal':
    'Como {{base}} é horizontal, a perpendicular {{line}} é vertical.',

  'analytic.step.distanceToLine':
    'A distância de {{point}} até {{line}} é medida na perpendicular. Substitua as coordenadas e os coeficientes na fórmula.',
  'analytic.step.intersection':
    'Essas coordenadas satisfazem as duas equações, então {{first}} e {{second}} se cruzam em {{point}}.',
  'analytic.step.foot':
    'A perpendicular {{first}} encontra {{second}} em {{point}}, o pé da perpendicular.',
  'analytic.step.ownFoot':
    '{{point}} satisfaz a equação de {{line}}, então ele mesmo é o ponto mais próximo na reta.',
  'analytic.step.heightOfLine':
    'Substitua a abscissa de {{point}} na equação de {{line}} para ver a que altura a reta passa ali.',
  'analytic.step.constantX': 'A reta {{line}} é vertical, então compare as abscissas.',
  'analytic.step.verticalAndHorizontal':
    'Uma reta é vertical e a outra é horizontal, então elas se cruzam em ângulo reto.',
  'analytic.step.verticalAndSlanted':
    'Uma reta é vertical e a outra é inclinada, então elas se cruzam, mas não em ângulo reto.',
  'analytic.step.pointOfParallel':
    'A distância entre paralelas é sempre a mesma, então meça a partir do ponto em que {{line}} corta um eixo.',

  'analytic.step.perpendicularTest':
    'Duas retas são perpendiculares se, e somente se, esta expressão é zero.',
  'analytic.step.parallelTest':
    'Duas retas têm a mesma direção se, e somente se, esta expressão é zero.',
  'analytic.step.rightAngle': 'O resultado é zero, então as retas se cruzam em ângulo reto.',
  'analytic.step.angleTangent':
    'Use a fórmula da tangente do ângulo entre duas retas. Com o módulo, você obtém o ângulo agudo.',
  'analytic.step.arctangent': 'O arco tangente dá o ângulo.',
  'analytic.step.norm': 'Calcule o denominador da fórmula da distância até {{line}}.',
  'analytic.step.equalDistances':
    'Cada ponto de uma bissetriz está à mesma distância das duas retas.',
  'analytic.step.sameSigns':
    'Na bissetriz {{line}}, as duas expressões têm o mesmo sinal. Tire os módulos e elimine os denominadores.',
  'analytic.step.oppositeSigns':
    'Na bissetriz {{line}}, as expressões têm sinais opostos. Tire os módulos, ponha um sinal de menos em um lado e elimine os denominadores.',
  'analytic.step.collectTerms':
    'Elimine os parênteses que houver, passe tudo para a esquerda e reduza os termos semelhantes.',
  'analytic.step.bisectorDirection':
    'Some os dois vetores unitários. A soma é a diagonal de um losango, então divide o ângulo ao meio.',
  'analytic.step.directionSlope':
    'A bissetriz segue esse vetor, então seu coeficiente angular é a componente vertical dividida pela horizontal.',
  'analytic.step.bisectorNormal':
    'Subtraia os dois vetores unitários. Eles têm o mesmo módulo, então a diferença é perpendicular à bissetriz.',
  'analytic.step.normalSlope':
    'Gire esse vetor um quarto de volta para obter a direção da bissetriz e seu coeficiente angular.',
  'analytic.step.verticalBisector': 'Essa componente é zero, então a bissetriz é vertical.',

  'analytic.step.readCircle':
    'Leia o centro e o raio na equação reduzida. O centro anula os dois quadrados, e o lado direito é o raio ao quadrado.',
  'analytic.step.standardForm':
    'A distância de cada ponto da circunferência ao centro é o raio. É isso que a equação reduzida diz.',
  'analytic.step.simplifyStandardForm': 'Eleve o raio ao quadrado e simplifique.',
  'analytic.step.expandSquares': 'Para a equação geral, desenvolva primeiro os quadrados.',
  'analytic.step.circleGeneralForm':
    'Junte os números no lado esquerdo para obter a equação geral.',
  'analytic.step.divideCircle':
    'Divida os dois lados por {{divisor}} para que x² e y² tenham coeficiente 1.',
  'analytic.step.groupTerms':
    'Agrupe à esquerda os termos em x e os termos em y, deixando o número à direita.',
  'analytic.step.completeSquares':
    'Complete os quadrados: calcule a metade dos coeficientes de x e de y, eleve cada metade ao quadrado e some os resultados aos dois lados.',
  'analytic.step.factorSquares':
    'Agora cada grupo é um trinômio quadrado perfeito. Escreva-o como um quadrado.',
  'analytic.step.rightSideNotPositive':
    'O lado direito seria o raio ao quadrado, que deve ser positivo. Aqui ele não é.',
  'analytic.step.sameRadius':
    'A imagem é uma circunferência de mesmo raio, então basta achar a imagem do centro {{center}}.',
  'analytic.step.radiusToPoint':
    '{{point}} está na circunferência, então sua distância ao centro é o raio.',
  'analytic.step.centerOnBisectors':
    'O centro está à mesma distância dos três pontos, então fica na mediatriz de cada corda. Encontre duas mediatrizes.',
  'analytic.step.centerAtIntersection':
    'As mediatrizes {{first}} e {{second}} se cruzam no centro {{point}}.',
  'analytic.step.chordShorter':
    'A distância entre os pontos é menor que o diâmetro, então duas circunferências passam por eles.',
  'analytic.step.chordIsDiameter':
    'Os pontos são os extremos de um diâmetro, então há uma só circunferência, com centro no ponto médio.',
  'analytic.step.chordLonger': 'Nenhuma corda é maior que o diâmetro, e esta teria que ser.',
  'analytic.step.centerHeight':
    'Metade de {{chord}}, um raio e o segmento de {{midpoint}} até um centro formam um triângulo retângulo. Calcule a medida desse segmento.',
  'analytic.step.chordNormal':
    'Os centros estão na mediatriz. Para achar a direção dela, gire {{chord}} um quarto de volta: troque as componentes de lugar e mude um sinal.',
  'analytic.step.normalFactor':
    '{{vector}} tem o comprimento da corda. Calcule o fator que o deixa com comprimento {{length}}.',
  'analytic.step.firstCenter':
    'A partir de {{midpoint}}, siga o vetor multiplicado por esse fator para chegar a um centro.',
  'analytic.step.secondCenter':
    'A partir de {{midpoint}}, siga no sentido oposto para chegar ao outro centro.',
  'analytic.step.radiusSum':
    'As circunferências seriam tangentes externas se os centros estivessem a esta distância.',
  'analytic.step.radiusDifference':
    'As circunferências seriam tangentes internas se os centros estivessem a esta distância.',
  'analytic.step.steepLine': 'A reta é quase vertical, então é melhor isolar x na equação dela.',
  'analytic.step.substituteLine':
    'Um ponto comum satisfaz as duas equações, então substitua {{equation}} na equação da circunferência de centro {{center}}.',
  'analytic.step.combineInBracket': 'Junte os números dentro dos parênteses.',
  'analytic.step.isolateSquare':
    'Só um dos quadrados tem incógnita. Subtraia o outro dos dois lados.',
  'analytic.step.zeroSquare': 'Um quadrado só é zero se a base for zero.',
  'analytic.step.squareRoot': 'Tire a raiz quadrada. Um número e seu oposto têm o mesmo quadrado.',
  'analytic.step.pairCoordinates':
    'Assim você obtém {{unknown}}, e a equação de {{line}} dá a outra coordenada.',
  'analytic.step.otherCoordinate':
    'Substitua {{root}} na equação de {{line}} para obter a outra coordenada.',
  'analytic.step.circleSystem':
    'Um ponto comum satisfaz as equações das duas circunferências. Escreva a equação geral de cada uma.',
  'analytic.step.subtractCircles':
    'Subtraia a segunda equação da primeira. Os quadrados se cancelam e sobra uma reta {{line}}, que passa por todos os pontos comuns.',
  'analytic.step.tangentLength':
    'Uma tangente é perpendicular ao raio no ponto de tangência {{contact}}. O teorema de Pitágoras dá a distância de {{point}} até {{contact}}.',
  'analytic.step.contactCircle':
    'Os dois pontos de tangência estão a essa distância de {{point}}, então também estão nesta circunferência de centro {{point}}.',
  'analytic.step.tangentAndRadius':
    'A tangente {{line}} é perpendicular ao raio que termina em {{contact}}.',
};
