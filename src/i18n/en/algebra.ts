export const algebra = {
  'algebra.field.number': 'Whole number',
  'algebra.field.numbers': 'Whole numbers',
  'algebra.answer.gcd': 'Greatest common divisor',
  'algebra.answer.lcm': 'Least common multiple',
  'algebra.answer.factors': 'Prime factors',
  'algebra.answer.divisorCount': 'Number of divisors',
  'algebra.error.tooLarge': 'A number can be at most {{limit}} in size.',
  'algebra.error.allZero': 'At least one of the numbers must be different from 0.',
  'algebra.error.belowTwo': 'Only whole numbers from 2 up have prime factors.',
  'algebra.factor.one': 'The number 1 has no prime factors.',
  'algebra.factor.prime': '{{integer}} is prime: only 1 and the number itself divide it.',
  'algebra.factor.product': 'Write {{integer}} as a product of primes.',
  'algebra.factor.ladder':
    'Divide by the smallest prime that goes in evenly. Repeat until 1 is left.',
  'algebra.factor.collect':
    'The number is the product of the primes on the right. Write equal primes as a power.',
  'algebra.factor.countDivisors':
    'A divisor takes each prime anywhere from 0 times up to its exponent. So add 1 to each exponent and multiply.',
  'algebra.gcd.symbol': 'GCD',
  'algebra.gcd.dropSigns':
    'A sign changes neither divisors nor multiples, so work with the absolute values.',
  'algebra.gcd.skipZero': 'Every number divides 0, so only the other numbers decide the GCD.',
  'algebra.gcd.coprime': 'No prime appears in all the numbers, so the GCD is 1.',
  'algebra.gcd.lowestPowers':
    'For the GCD, take the primes that all the numbers share, each to its lowest power.',
  'algebra.lcm.symbol': 'LCM',
  'algebra.lcm.zero': 'The only multiple of 0 is 0, so the LCM is 0.',
  'algebra.lcm.one': 'There are no primes to take, so the LCM is 1.',
  'algebra.lcm.highestPowers':
    'For the LCM, take every prime that appears, each to its highest power.',
  'algebra.euclid.start':
    'Check with the Euclidean algorithm. Divide {{larger}} by {{smaller}}, then each divisor by its remainder. The divisor that leaves no remainder is their GCD.',
  'algebra.euclid.continue':
    'Do the same with that result and the next number: {{larger}} and {{smaller}}.',
};
