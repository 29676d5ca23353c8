import type { equations as english } from '../en/equations';
import type { Translation } from '../types';

export const equations: Translation<typeof english> = {
  'polynomial.unknownInDenominator':
    'Eine Variable im Nenner kann dieser Rechner nicht verarbeiten.',
  'polynomial.unknownUnderRoot':
    'Eine Variable unter einer Wurzel oder mit einem Bruch als Exponent kann dieser Rechner nicht verarbeiten.',
  'polynomial.unknownInExponent':
    'Eine Variable im Exponenten kann dieser Rechner nicht verarbeiten.',
  'polynomial.zeroExponent': 'Der Exponent einer Variablen muss eine positive ganze Zahl sein.',
  'polynomial.tooManyTerms':
    'Ausmultipliziert sind das zu viele Terme. Erlaubt sind {{limit}} auf jeder Seite.',
  'polynomial.degreeTooHigh':
    'Eine Potenz der Variablen ist zu hoch. Chalkstep löst lineare und quadratische Aufgaben.',

  'equations.refusal.noEqualsSign':
    'Eine Gleichung braucht ein Gleichheitszeichen zwischen ihren beiden Seiten.',
  'equations.refusal.severalSigns':
    'Eine Gleichung hat genau ein Gleichheitszeichen und kein Ungleichheitszeichen.',
  'equations.refusal.noInequalitySign':
    'Eine Ungleichung braucht eines der Zeichen <, ≤, > oder ≥.',
  'equations.refusal.inequalitySigns':
    'Eine Ungleichung hat eines oder zwei der Zeichen <, ≤, > und ≥, aber kein Gleichheitszeichen.',
  'equations.refusal.noUnknown':
    'Es gibt keine Variable, nach der sich auflösen lässt. Verwende einen Buchstaben wie x.',
  'equations.refusal.severalUnknowns':
    'Dieser Rechner ist für eine Variable gedacht, hier sind es mehrere: {{letters}}.',
  'equations.refusal.notInXAndY': 'Schreibe die Gleichung nur mit x und y, ohne {{letters}}.',
  'equations.refusal.degree':
    'Das hat den Grad {{degree}}. Chalkstep löst lineare und quadratische Aufgaben.',
  'equations.refusal.doubleNotLinear':
    'Eine Doppelungleichung muss linear sein. Löse ihre beiden Teile einzeln.',
  'equations.refusal.parameterLetters':
    'Schreibe die Gleichung mit der Variablen x und einem weiteren Buchstaben als Parameter.',
  'equations.refusal.caseDegree':
    'Die Fallunterscheidung führt auf eine Gleichung vom Grad {{degree}} für den Parameter. Die kann dieser Rechner nicht lösen.',
  'equations.refusal.notParabola':
    'Das ist keine quadratische Funktion. Schreibe zum Beispiel y = x² − 2x − 3.',
  'equations.refusal.flatParabola':
    'Für a = 0 ist die Funktion konstant, ihr Graph ist also keine Parabel.',
  'equations.refusal.sameX':
    'Die Punkte {{first}} und {{second}} haben denselben x-Wert. Jeder Punkt braucht einen eigenen.',
  'equations.refusal.notLine': 'Das ist keine Geradengleichung. Schreibe zum Beispiel 2x − 3y = 6.',
  'equations.refusal.zeroLine': 'Wenn A und B beide null sind, ist das keine Geradengleichung.',
  'equations.refusal.notLinear':
    'Diese Gleichung ist nicht linear: Sie enthält eine Potenz oder ein Produkt von Variablen.',
  'equations.refusal.tooManyInSystem':
    'Dieser Rechner ist für zwei Variablen gedacht, hier sind es mehr: {{letters}}.',
  'equations.refusal.tooFewInSystem': 'Ein Gleichungssystem braucht zwei Variablen, etwa x und y.',

  'equations.redirect.linear-equation': 'Diese Gleichung ist linear. Nutze „Lineare Gleichung“.',
  'equations.redirect.quadratic-equation':
    'Diese Gleichung ist quadratisch. Nutze „Quadratische Gleichung“.',
  'equations.redirect.linear-inequality':
    'Diese Ungleichung ist linear. Nutze „Lineare Ungleichung“.',
  'equations.redirect.quadratic-inequality':
    'Diese Ungleichung ist quadratisch. Nutze „Quadratische Ungleichung“.',
  'equations.redirect.linear-parameter':
    'Diese Gleichung ist linear in x und enthält einen zweiten Buchstaben. Nutze „Lineare Gleichung mit Parameter“.',
  'equations.redirect.quadratic-parameter':
    'Diese Gleichung ist quadratisch in x und enthält einen zweiten Buchstaben. Nutze „Quadratische Gleichung mit Parameter“.',
  'equations.redirect.linear-standard-form':
    'Diese Gleichung hat zwei Variablen und beschreibt eine Gerade. Nutze „Gerade in allgemeiner Form“.',
  'equations.redirect.linear-slope-intercept':
    'Diese Funktion ist linear. Nutze „Gerade in Normalform“.',
  'equations.redirect.quadratic-standard-form':
    'Diese Gleichung hat zwei Variablen und beschreibt eine Parabel. Nutze „Parabel in allgemeiner Form“.',
  'equations.redirect.circle-general-form':
    'Diese Gleichung hat zwei Variablen und die Form einer Kreisgleichung. Nutze „Kreis in allgemeiner Form“.',

  'equations.status.noSolution': 'Es gibt keine Lösung.',
  'equations.status.allReals': 'Jede reelle Zahl ist eine Lösung.',
  'equations.status.inconsistentSystem': 'Dieses Gleichungssystem hat keine Lösung.',
  'equations.status.dependentSystem':
    'Dieses Gleichungssystem hat unendlich viele Lösungen: alle Punkte einer Geraden.',
  'equations.status.everyPair': 'Jedes Zahlenpaar löst dieses Gleichungssystem.',
  'equations.status.collinearPoints':
    'Die Punkte liegen auf einer Geraden; es gibt keine solche Parabel.',
  'equations.status.levelWithVertex':
    'Der Punkt liegt auf der Höhe des Scheitelpunkts; es gibt keine solche Parabel.',
  'equations.status.noRealRoots': 'Diese Gleichung hat keine reelle Lösung.',

  'equations.mode.coefficients': 'Koeffizienten',
  'equations.mode.text': 'Freie Eingabe',
  'equations.mode.bothSides': 'Beide Seiten',
  'equations.mode.vertexPoint': 'Scheitel und Punkt',
  'equations.mode.threePoints': 'Drei Punkte',
  'equations.mode.pointSlope': 'Punkt und Steigung',
  'equations.method.substitution': 'Einsetzen',
  'equations.method.elimination': 'Addition',
  'equations.method.graph': 'Grafisch',
  'equations.method.determinants': 'Determinanten',
  'equations.method.completingSquare': 'Quadratische Ergänzung',
  'equations.method.factoring': 'Faktorisieren',
  'equations.relation.less': 'Kleiner als',
  'equations.relation.lessOrEqual': 'Kleiner oder gleich',
  'equations.relation.greater': 'Größer als',
  'equations.relation.greaterOrEqual': 'Größer oder gleich',

  'equations.label.coefficient': 'Koeffizient',
  'equations.label.relation': 'Ungleichheitszeichen',
  'equations.label.equation': 'Gleichung',
  'equations.label.inequality': 'Ungleichung',
  'equations.label.parameterEquation': 'Gleichung mit x und Parameter',
  'equations.label.function': 'Funktion',
  'equations.label.firstEquation': 'Erste Gleichung',
  'equations.label.secondEquation': 'Zweite Gleichung',
  'equations.label.firstUnknown': 'Erste Variable',
  'equations.label.secondUnknown': 'Zweite Variable',
  'equations.label.point': 'Punkt',
  'equations.label.vertexCoordinate': 'Koordinate des Scheitels',
  'equations.label.solution': 'Lösung',
  'equations.label.root': 'Nullstelle',
  'equations.label.solutions': 'Lösungen',
  'equations.label.zeros': 'Nullstellen',
  'equations.label.standardForm': 'Allgemeine Form',
  'equations.label.vertexForm': 'Scheitelpunktform',
  'equations.label.factoredForm': 'Faktorisierte Form',
  'equations.label.line': 'Gerade',
  'equations.label.xIntercept': 'x-Achsenabschnitt',
  'equations.label.yIntercept': 'y-Achsenabschnitt',
  'equations.label.monotonicity': 'Monotonie',
  'equations.label.increasing': 'Steigend',
  'equations.label.decreasing': 'Fallend',
  'equations.label.constant': 'Konstant',
  'equations.label.positive': 'Positive Werte',
  'equations.label.negative': 'Negative Werte',
  'equations.label.range': 'Wertemenge',
  'equations.label.discriminant': 'Diskriminante',
  'equations.label.vertex': 'Scheitelpunkt',
  'equations.label.slope': 'Steigung',

  'equations.case.two': 'Zwei Lösungen',
  'equations.case.one': 'Eine Lösung',
  'equations.case.none': 'Keine Lösung',
  'equations.case.infinite': 'Unendlich viele Lösungen',
  'equations.where.positive': 'positiv für',
  'equations.where.negative': 'negativ für',
  'equations.where.increasing': 'steigend für',
  'equations.where.decreasing': 'fallend für',
  'equations.value.noFactoredForm': 'keine, da es keine reellen Nullstellen gibt',
  'equations.value.alongAxis': 'jeder Punkt, da die Gerade diese Achse ist',
  'equations.value.parallelToAxis': 'keiner, da die Gerade parallel zu dieser Achse ist',
  'equations.value.verticalSlope': 'nicht definiert, da die Gerade parallel zur y-Achse ist',

  'equations.move.simplifyTerms': 'Rechne in jedem Term die Zahlen und Vorzeichen aus.',
  'equations.move.clearFractions':
    'Multipliziere beide Seiten mit {{factor}}, damit die Brüche wegfallen.',
  'equations.move.expandSquare_one':
    'Wende die binomische Formel an: erstes Glied zum Quadrat, doppeltes Produkt beider Glieder, zweites Glied zum Quadrat.',
  'equations.move.expandSquare_other':
    'Wende auf jedes Quadrat die binomische Formel an: erstes Glied zum Quadrat, doppeltes Produkt beider Glieder, zweites Glied zum Quadrat.',
  'equations.move.expandPower':
    'Bei der Potenz einer Klammer wird die Klammer mit sich selbst multipliziert. Multipliziere aus.',
  'equations.move.multiplyBrackets':
    'Multipliziere die Klammern aus: jedes Glied des einen Faktors mit jedem Glied des anderen.',
  'equations.move.multiplyOut_one': 'Multipliziere die Klammer aus.',
  'equations.move.multiplyOut_other': 'Multipliziere die Klammern aus.',
  'equations.move.dropAfterMinus_one':
    'Löse die Minusklammer auf. Dabei kehren sich alle Vorzeichen in der Klammer um.',
  'equations.move.dropAfterMinus_other':
    'Löse die Klammern auf. Ein Minus vor einer Klammer kehrt alle Vorzeichen darin um.',
  'equations.move.dropBracket_one': 'Die Klammer hat keinen Faktor, du kannst sie also weglassen.',
  'equations.move.dropBracket_other':
    'Die Klammern haben keinen Faktor, du kannst sie also weglassen.',
  'equations.move.combine': 'Fasse gleichartige Terme zusammen.',
  'equations.move.combineInBrackets': 'Fasse gleichartige Terme in den Klammern zusammen.',
  'equations.move.simplifyInner':
    'Rechne von innen nach außen. Vereinfache zuerst den Inhalt einer inneren Klammer in einer Nebenrechnung.',
  'equations.move.simplifyNext': 'Vereinfache den Inhalt der nächsten Klammer genauso.',
  'equations.move.putInnerBack': 'Setze den vereinfachten Inhalt wieder an seiner Stelle ein.',
  'equations.move.sort': 'Bringe die Terme in die übliche Reihenfolge.',
  'equations.move.swap': 'Vertausche die Seiten, damit {{term}} links steht.',
  'equations.move.swapInequality':
    'Vertausche die Seiten, damit {{term}} links steht. Das Ungleichheitszeichen dreht sich dabei um.',
  'equations.move.separate':
    'Bringe die Terme mit {{unknown}} nach links und die Zahlen nach rechts. Wechselt ein Term die Seite, ändert sich sein Vorzeichen.',
  'equations.move.separateFromOthers':
    'Bringe die Terme mit {{unknown}} nach links und alle anderen nach rechts. Wechselt ein Term die Seite, ändert sich sein Vorzeichen.',
  'equations.move.lettersLeft':
    'Bringe die Variablen nach links und die Zahlen nach rechts. Wechselt ein Term die Seite, ändert sich sein Vorzeichen.',
  'equations.move.allLeft':
    'Bringe alle Terme nach links, sodass rechts null steht. Wechselt ein Term die Seite, ändert sich sein Vorzeichen.',
  'equations.move.divide': 'Teile beide Seiten durch {{divisor}}, den Koeffizienten von {{term}}.',
  'equations.move.divideByPositive':
    'Teile beide Seiten durch {{divisor}}. Beim Teilen durch eine positive Zahl bleibt das Ungleichheitszeichen erhalten.',
  'equations.move.divideByNegative':
    'Teile beide Seiten durch {{divisor}}. Beim Teilen durch eine negative Zahl dreht sich das Ungleichheitszeichen um.',
  'equations.move.multiplyToWhole':
    'Multipliziere beide Seiten mit {{factor}}, um möglichst einfache Koeffizienten zu erhalten.',
  'equations.move.reduce': 'Teile beide Seiten durch den gemeinsamen Faktor {{divisor}}.',
  'equations.move.negate': 'Ändere das Vorzeichen jedes Terms, damit der erste positiv ist.',
  'equations.move.alreadySolved': 'Die Variable {{unknown}} steht schon allein.',
  'equations.cancel.add.left': 'Addiere auf beiden Seiten {{term}}, damit der Term links wegfällt.',
  'equations.cancel.add.right':
    'Addiere auf beiden Seiten {{term}}, damit der Term rechts wegfällt.',
  'equations.cancel.add.middle':
    'Addiere in allen drei Teilen {{term}}, damit der Term in der Mitte wegfällt.',
  'equations.cancel.subtract.left':
    'Subtrahiere auf beiden Seiten {{term}}, damit der Term links wegfällt.',
  'equations.cancel.subtract.right':
    'Subtrahiere auf beiden Seiten {{term}}, damit der Term rechts wegfällt.',
  'equations.cancel.subtract.middle':
    'Subtrahiere in allen drei Teilen {{term}}, damit der Term in der Mitte wegfällt.',
  'equations.double.clearFractions':
    'Multipliziere alle drei Teile mit {{factor}}, damit die Brüche wegfallen.',
  'equations.double.divideByPositive':
    'Dividiere alle drei Teile durch {{divisor}}. Bei einer positiven Zahl bleiben beide Ungleichheitszeichen erhalten.',
  'equations.double.divideByNegative':
    'Dividiere alle drei Teile durch {{divisor}}. Bei einer negativen Zahl drehen sich beide Ungleichheitszeichen um.',
  'equations.double.reverse':
    'Lies die Ungleichung von rechts nach links, also in aufsteigender Reihenfolge.',
  'equations.double.split':
    'Eine Doppelungleichung besteht aus zwei Ungleichungen, die beide gelten müssen. Löse sie nacheinander.',
  'equations.double.inFirst': 'Erste Ungleichung: {{sentence}}',
  'equations.double.inSecond': 'Zweite Ungleichung: {{sentence}}',
  'equations.double.overlap':
    'Schreibe die Zahlen, die beide Bedingungen erfüllen, als Intervall. Bei einer eckigen Klammer gehört die Grenze dazu, bei einer runden nicht.',
  'equations.double.noOverlap': 'Keine Zahl erfüllt beide Bedingungen zugleich.',
  'equations.linear.interval':
    'Schreibe diese Zahlen als Intervall. Bei einer eckigen Klammer gehört die Grenze dazu, bei einer runden nicht.',
  'equations.linear.alwaysTrue':
    '{{unknown}} ist weggefallen, und die Aussage ist wahr. Sie gilt also für jeden Wert von {{unknown}}.',
  'equations.linear.neverTrue':
    '{{unknown}} ist weggefallen, und die Aussage ist falsch. Kein Wert von {{unknown}} kann sie also erfüllen.',
  'equations.check': 'Probe: Setze {{value}} für {{unknown}} ein. Beide Seiten ergeben dasselbe.',

  'equations.discriminant.coefficients': 'Lies die Koeffizienten mit ihren Vorzeichen ab.',
  'equations.discriminant.compute': 'Die Diskriminante zeigt, wie viele reelle Lösungen es gibt.',
  'equations.discriminant.negative':
    'Die Diskriminante ist negativ. Aus ihr lässt sich keine Wurzel ziehen, also gibt es keine reelle Lösung.',
  'equations.discriminant.zero':
    'Die Diskriminante ist null, also gibt es genau eine (doppelte) Lösung.',
  'equations.discriminant.firstRoot':
    'Die Diskriminante ist positiv, also gibt es zwei Lösungen. Die Lösungsformel (Mitternachtsformel) liefert die erste.',
  'equations.discriminant.secondRoot':
    'Das andere Vorzeichen vor der Wurzel liefert die zweite Lösung.',
  'equations.discriminant.stableRoot':
    'Bei dieser der beiden Lösungen subtrahiert die übliche Formel fast gleiche Zahlen und wird ungenau. In dieser Form passiert das nicht.',
  'equations.discriminant.vertex': 'Dieselben Zahlen liefern den Scheitelpunkt der Parabel.',
  'equations.discriminant.complexPair':
    'In den komplexen Zahlen, wo {{rule}} gilt, hat die Gleichung diese beiden Lösungen.',
  'equations.square.alreadyPerfect':
    'Links steht eine binomische Formel: Die äußeren Terme sind Quadrate, der mittlere ist das doppelte Produkt ihrer Basen.',
  'equations.square.complete':
    'Die Hälfte des Koeffizienten von {{unknown}} ist {{half}}. Addiere auf beiden Seiten die quadratische Ergänzung {{square}}.',
  'equations.square.write': 'Schreibe die linke Seite mit einer binomischen Formel als Quadrat.',
  'equations.square.negative':
    'Das Quadrat einer reellen Zahl ist nie negativ, also gibt es keine reelle Lösung.',
  'equations.square.unstable':
    'Bei diesen Zahlen wird die quadratische Ergänzung durch Runden zu ungenau. Rechne mit der Diskriminante weiter.',
  'equations.square.zero': 'Ein Quadrat ist nur dann null, wenn seine Basis null ist.',
  'equations.square.takeRoot':
    'Ziehe auf beiden Seiten die Wurzel. Eine Zahl und ihre Gegenzahl haben dasselbe Quadrat, also zählen beide Vorzeichen.',
  'equations.alternatives.move':
    'Bringe in jeder Gleichung die Zahl nach rechts und ändere ihr Vorzeichen.',
  'equations.alternatives.divide': 'Teile jede Gleichung durch den Koeffizienten von {{unknown}}.',
  'equations.factoring.impossible':
    'Die linke Seite lässt sich mit rationalen Zahlen nicht faktorisieren. Rechne mit der Diskriminante weiter.',
  'equations.factoring.commonUnknown':
    'Beide Terme enthalten {{unknown}}. Klammere diesen Faktor aus.',
  'equations.factoring.differenceOfSquares':
    'Nach der dritten binomischen Formel ist die Differenz zweier Quadrate die Summe der Basen mal ihre Differenz.',
  'equations.factoring.findPair':
    'Suche zwei Zahlen mit dem Produkt {{product}} und der Summe {{sum}}. Es sind {{first}} und {{second}}. Jede kommt in einen Faktor.',
  'equations.factoring.split':
    'Das Produkt der äußeren Koeffizienten ist {{product}}. Zwei Zahlen mit diesem Produkt und der Summe {{sum}} sind {{first}} und {{second}}. Zerlege damit den mittleren Term.',
  'equations.factoring.group':
    'Klammere aus den ersten beiden und aus den letzten beiden Termen je einen gemeinsamen Faktor aus.',
  'equations.factoring.commonBracket': 'Beide Teile enthalten dieselbe Klammer. Klammere sie aus.',
  'equations.factoring.zeroProduct':
    'Satz vom Nullprodukt: Ein Produkt ist nur dann null, wenn einer seiner Faktoren null ist.',

  'equations.opening.upward.crosses':
    'Der Koeffizient von {{square}} ist positiv, also ist die Parabel nach oben geöffnet. Zwischen den Nullstellen verläuft sie unter der Achse, außerhalb darüber.',
  'equations.opening.upward.touches':
    'Der Koeffizient von {{square}} ist positiv, also ist die Parabel nach oben geöffnet. Sie berührt die Achse an der Nullstelle und verläuft sonst überall darüber.',
  'equations.opening.upward.misses':
    'Der Koeffizient von {{square}} ist positiv, also ist die Parabel nach oben geöffnet. Sie hat keine Nullstelle und verläuft überall über der Achse.',
  'equations.opening.downward.crosses':
    'Der Koeffizient von {{square}} ist negativ, also ist die Parabel nach unten geöffnet. Zwischen den Nullstellen verläuft sie über der Achse, außerhalb darunter.',
  'equations.opening.downward.touches':
    'Der Koeffizient von {{square}} ist negativ, also ist die Parabel nach unten geöffnet. Sie berührt die Achse an der Nullstelle und verläuft sonst überall darunter.',
  'equations.opening.downward.misses':
    'Der Koeffizient von {{square}} ist negativ, also ist die Parabel nach unten geöffnet. Sie hat keine Nullstelle und verläuft überall unter der Achse.',
  'equations.inequality.findZeros':
    'Die linke Seite kann ihr Vorzeichen nur dort wechseln, wo sie null ist. Bestimme also zuerst ihre Nullstellen.',
  'equations.inequality.above':
    'Die linke Seite muss positiv sein. Nimm also die Zahlen, bei denen die Parabel über der Achse liegt.',
  'equations.inequality.onOrAbove':
    'Die linke Seite muss positiv oder null sein. Nimm also die Zahlen, bei denen die Parabel über oder auf der Achse liegt.',
  'equations.inequality.below':
    'Die linke Seite muss negativ sein. Nimm also die Zahlen, bei denen die Parabel unter der Achse liegt.',
  'equations.inequality.onOrBelow':
    'Die linke Seite muss negativ oder null sein. Nimm also die Zahlen, bei denen die Parabel unter oder auf der Achse liegt.',

  'equations.parameter.factorOut': 'Klammere {{x}} aus, um den Koeffizienten zu sehen.',
  'equations.parameter.factorOutPowers':
    'Klammere jede Potenz von {{x}} aus, um ihren Koeffizienten zu sehen.',
  'equations.parameter.coefficientZeros':
    'Durch null darf man nicht teilen. Bestimme also zuerst die Werte von {{parameter}}, für die der Koeffizient von {{x}} null wird.',
  'equations.parameter.divide':
    'Teile für jedes andere {{parameter}} durch den Koeffizienten von {{x}}. Das ergibt genau eine Lösung.',
  'equations.parameter.neverZero':
    'Für keinen Wert von {{parameter}} wird der Koeffizient von {{x}} null. Du darfst also immer durch ihn teilen und erhältst genau eine Lösung.',
  'equations.parameter.alreadySolved':
    'Das ergibt für jeden Wert von {{parameter}} genau eine Lösung.',
  'equations.parameter.withoutX':
    'Die Gleichung hängt nicht von {{x}} ab. Für diese Werte von {{parameter}} ist sie für jedes {{x}} wahr, für alle anderen ist sie falsch.',
  'equations.parameter.linearCase.one':
    'Für {{condition}} ist die Gleichung linear und hat eine Lösung.',
  'equations.parameter.linearCase.none':
    'Für {{condition}} ist die Gleichung für jedes {{x}} falsch und hat also keine Lösung.',
  'equations.parameter.linearCase.infinite':
    'Für {{condition}} ist die Gleichung für jedes {{x}} wahr und hat also unendlich viele Lösungen.',
  'equations.parameter.leadingZeros':
    'Ist der Koeffizient von {{square}} null, ist die Gleichung nicht quadratisch. Bestimme zuerst diese Werte von {{parameter}}.',
  'equations.parameter.discriminantZeros':
    'Die Diskriminante kann ihr Vorzeichen nur dort wechseln, wo sie null ist. Bestimme diese Werte von {{parameter}}. In jedem Intervall, das so entsteht, zeigt ein Testwert das Vorzeichen.',
  'equations.parameter.twoRoots':
    'Ist die Gleichung quadratisch und die Diskriminante positiv, liefert die Lösungsformel zwei Lösungen.',
  'equations.parameter.doubleRoot':
    'Ist die Gleichung quadratisch und die Diskriminante null, liefert die Lösungsformel eine Lösung.',
  'equations.parameter.noRoots': 'Ist die Diskriminante negativ, gibt es keine reelle Lösung.',

  'equations.function.toStandardForm': 'Zur allgemeinen Form: {{sentence}}',
  'equations.function.toSlopeForm': 'Zur Normalform: {{sentence}}',
  'equations.parabola.zerosFromFactors':
    'An den Nullstellen ist der Funktionswert null. Du kannst sie aus der faktorisierten Form ablesen.',
  'equations.parabola.factoredForm': 'Aus den Nullstellen folgt die faktorisierte Form.',
  'equations.parabola.readVertex':
    'Die Funktion ist in der Scheitelpunktform {{pattern}} gegeben. Lies den Scheitelpunkt ab.',
  'equations.parabola.vertexX':
    'Der Scheitelpunkt liegt auf der Symmetrieachse der Parabel. Daraus folgt seine erste Koordinate.',
  'equations.parabola.vertexY': 'Seine zweite Koordinate ist der Funktionswert an dieser Stelle.',
  'equations.parabola.vertexForm': 'Aus dem Scheitelpunkt folgt die Scheitelpunktform.',
  'equations.parabola.yIntercept':
    'Der Graph schneidet die senkrechte Achse dort, wo {{variable}} null ist. Von der allgemeinen Form bleibt dann nur das absolute Glied.',
  'equations.parabola.fromVertex':
    'Der Scheitelpunkt hat die Koordinaten {{p}} und {{q}}. Der Punkt {{P}} liegt auf der Parabel und erfüllt deshalb die Scheitelpunktform.',
  'equations.parabola.solveForA': 'Löse nach {{a}} auf.',
  'equations.parabola.threeConditions':
    'Jeder Punkt liegt auf der Parabel. Setze also seine Koordinaten in {{pattern}} ein.',
  'equations.parabola.eliminateConstant':
    'Subtrahiere die erste Gleichung von den beiden anderen. Es bleiben zwei Gleichungen ohne {{c}}.',
  'equations.parabola.findConstant':
    'Mit {{a}} und {{b}} folgt {{c}} aus der Gleichung für den Punkt {{A}}.',
  'equations.parabola.writeEquation': 'Stelle mit diesen Werten die Gleichung der Parabel auf.',
  'equations.monotonicity.upward':
    'Eine nach oben geöffnete Parabel fällt bis zum Scheitelpunkt und steigt danach.',
  'equations.monotonicity.downward':
    'Eine nach unten geöffnete Parabel steigt bis zum Scheitelpunkt und fällt danach.',
  'equations.range.upward':
    'Der Scheitelpunkt ist der tiefste Punkt, also nimmt die Funktion alle Werte von dort an aufwärts an.',
  'equations.range.downward':
    'Der Scheitelpunkt ist der höchste Punkt, also nimmt die Funktion alle Werte von dort an abwärts an.',
  'equations.line.pointSlope':
    'Jedes Steigungsdreieck von {{P}} zu einem anderen Punkt der Geraden ergibt dieselbe Steigung. Setze Punkt und Steigung in die Punkt-Steigungs-Form ein.',
  'equations.line.readSlope':
    'In der Normalform ist der Koeffizient von {{variable}} die Steigung {{m}}. Das absolute Glied {{b}} gibt an, wo die Gerade die senkrechte Achse schneidet.',
  'equations.line.increasing':
    'Die Steigung ist positiv, also steigt die Gerade von links nach rechts: Die Funktion ist streng monoton steigend.',
  'equations.line.decreasing':
    'Die Steigung ist negativ, also fällt die Gerade von links nach rechts: Die Funktion ist streng monoton fallend.',
  'equations.line.constant':
    'Die Steigung ist null, also verläuft die Gerade waagerecht: Die Funktion ist konstant.',
  'equations.line.vertical':
    'Alle Punkte dieser Geraden haben dasselbe {{variable}}, sie verläuft also senkrecht. Ihre Steigung ist nicht definiert, und sie ist kein Funktionsgraph.',
  'equations.line.xIntercept':
    'Die Gerade schneidet die waagerechte Achse dort, wo {{output}} null ist.',

  'equations.system.inFirst': 'Erste Gleichung: {{sentence}}',
  'equations.system.inSecond': 'Zweite Gleichung: {{sentence}}',
  'equations.system.fromLines':
    'Ein Punkt auf beiden Geraden erfüllt beide Gleichungen. Löse sie also als Gleichungssystem.',
  'equations.system.putIntoFirst':
    'Setze {{value}} für {{letter}} in die erste Gleichung ein, um {{unknown}} zu bestimmen.',
  'equations.system.putIntoSecond':
    'Setze {{value}} für {{letter}} in die zweite Gleichung ein, um {{unknown}} zu bestimmen.',
  'equations.system.alwaysTrue':
    'Keine Variable ist übrig, und die Aussage ist wahr. Beide Gleichungen sind also gleichwertig: Jede Lösung der einen löst auch die andere.',
  'equations.system.neverTrue':
    'Keine Variable ist übrig, und die Aussage ist falsch. Die Gleichungen widersprechen sich also.',
  'equations.system.falseEquation':
    'Eine Gleichung enthält keine Variable und ist falsch. Kein Zahlenpaar kann sie also erfüllen.',
  'equations.system.trueEquation':
    'Eine wahre Gleichung ohne Variable gilt für jedes Zahlenpaar und schließt deshalb nichts aus.',
  'equations.system.unstable':
    'Bei diesen Zahlen wird das gewählte Verfahren durch Runden zu ungenau. Mit Determinanten passiert das nicht.',
  'equations.system.checkFirst':
    'Probe: Setze beide Werte in die erste Gleichung ein. Beide Seiten ergeben dasselbe.',
  'equations.system.checkSecond': 'Mach genauso die Probe mit der zweiten Gleichung.',
  'equations.substitution.choose':
    'Sie lässt sich am leichtesten nach einer Variablen auflösen, nämlich nach {{unknown}}.',
  'equations.substitution.putBack':
    'Setze {{value}} für {{unknown}} in den Term für {{letter}} ein.',
  'equations.graph.plot':
    'Diese beiden Punkte erfüllen die Gleichung. Trage sie ein und zeichne die Gerade durch sie.',
  'equations.graph.read':
    'Der Schnittpunkt liegt auf beiden Geraden und löst deshalb beide Gleichungen. Lies ihn aus der Zeichnung ab.',
  'equations.graph.offGrid':
    'Der Schnittpunkt löst beide Gleichungen. Er liegt zwischen den Gitterlinien. Berechne ihn deshalb, um exakte Werte zu erhalten.',
  'equations.graph.parallel':
    'Die Geraden sind parallel und haben deshalb keinen gemeinsamen Punkt.',
  'equations.graph.identical':
    'Beide Gleichungen ergeben dieselbe Gerade, also löst jeder ihrer Punkte das Gleichungssystem.',
  'equations.determinants.main':
    'Die Koeffizienten der Variablen bilden die Hauptdeterminante. Multipliziere entlang beider Diagonalen und subtrahiere.',
  'equations.determinants.replace': 'Ersetze die Spalte von {{unknown}} durch die rechten Seiten.',
  'equations.determinants.divide':
    'Die Hauptdeterminante ist nicht null. Berechne {{unknown}} also mit der Cramerschen Regel.',
  'equations.determinants.allZero':
    'Alle drei Determinanten sind null, also sind beide Gleichungen gleichwertig.',
  'equations.determinants.onlyMainZero':
    'Die Hauptdeterminante ist null, eine andere aber nicht. Die Gleichungen widersprechen sich also.',
  'equations.elimination.notNeeded':
    'Eine Gleichung enthält nur eine Variable, es muss also nichts wegfallen. Beginne mit dieser Gleichung.',
  'equations.elimination.scaleFirst':
    'Multipliziere die erste Gleichung mit {{first}}, damit die Koeffizienten von {{letter}} denselben Betrag haben.',
  'equations.elimination.scaleSecond':
    'Multipliziere die zweite Gleichung mit {{second}}, damit die Koeffizienten von {{letter}} denselben Betrag haben.',
  'equations.elimination.scaleBoth':
    'Multipliziere die erste Gleichung mit {{first}} und die zweite mit {{second}}, damit die Koeffizienten von {{letter}} denselben Betrag haben.',
  'equations.elimination.add':
    'Die Koeffizienten von {{letter}} sind Gegenzahlen. Addiere die Gleichungen, damit diese Terme wegfallen.',
  'equations.elimination.subtract':
    'Die Terme mit {{letter}} sind gleich. Subtrahiere die zweite Gleichung von der ersten, damit sie wegfallen.',
};
