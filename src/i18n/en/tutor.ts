export const tutor = {
  'check.title': 'Check my answer',
  'check.whichAnswer': 'What did you work out?',
  'check.answerName': '{{label}} {{symbol}}',
  'check.yourAnswer': 'Your answer',
  'check.submit': 'Check',
  'check.claim.noSolution': 'There is none',
  'check.claim.infinite': 'Infinitely many',
  'check.heading.correct': 'That’s right!',
  'check.heading.incorrect': 'Not quite yet',
  'check.walkThrough': 'Walk me through it',
  'check.showSolution': 'Show the solution',
  'check.format.number': 'Type the exact value or a rounded decimal.',
  'check.format.roots': 'Type every solution, in any order, separated by semicolons.',
  'check.format.tuple': 'Type the coordinates as {{example}}.',
  'check.format.points': 'Type each point as {{example}}, in any order.',
  'check.format.equation': 'Type an equation in {{x}} and {{y}}, in any form.',
  'check.format.template': 'Type it in the form {{example}}.',
  'check.format.set': 'Type intervals, or an inequality with the unknown alone on one side.',
  'check.format.factors': 'Type a product of primes.',
  'check.format.expression': 'Type an expression whose only letter is {{variable}}.',
  'check.issue.unsolved': 'Keep going until the unknown is alone on one side.',
  'check.issue.endOrder':
    'The lower end has to be less than the upper end. Check their order and their signs.',
  'check.issue.closedInfinity': 'Infinity is not a number, so that end is always open.',
  'check.match.exact': 'Your answer matches exactly. Well done.',
  'check.match.rounded': 'Your answer is right to the digits that you typed.',
  'check.match.wrongForm':
    'That is equal to the answer, but it is not in this form yet. Keep rewriting it.',
  'check.match.wrongUnit': 'The number looks right, but the unit does not fit it. Check the unit.',
  'check.match.overRounded': 'Very close, but you rounded too much. Give the exact value.',
  'check.match.nearMiss': 'Very close. Work out the exact value.',
  'check.match.roundingError': 'Very close. Look at how you rounded the last digit.',
  'check.match.wrongSign': 'So close: the numbers are right, but a sign is not. Check each minus.',
  'check.match.swappedOrder': 'You have the right numbers in the wrong order.',
  'check.match.wrongConjunction':
    'Each part is right. Does a solution have to meet both conditions (“and”) or just one (“or”)?',
  'check.match.wrongEnds': 'Nearly there. Check which of the end values belong to the set.',
  'check.match.oppositeSet':
    'The end values are right, but you took the other side of them. Check which way the inequality points.',
  'check.match.notPrime': 'The product is right, but not every factor is prime. Keep splitting.',
  'check.match.parallelLine':
    'The direction is right, but your line runs beside the true one. Check the constant term.',
  'check.match.wrongRadius':
    'The center is right. Check the radius, and remember that it is squared.',
  'check.match.missingItem': 'That is one of two. Can you find the other?',
  'check.match.extraItem':
    'You have the right answer, and something more that does not belong. Put each one back in to see which.',
  'check.match.partlyRight': 'Part of it is right. Have another look at the rest.',
  'check.match.wrong': 'That happens to everyone. Try again, or go through it one step at a time.',
  'check.otherSolution': 'This problem has another solution too. Can you find it?',
  'check.otherPi':
    'You worked with {{typedPi}}. Chalkstep is set to {{settingPi}}, so its answer differs a little. You can change that in Settings.',
};
