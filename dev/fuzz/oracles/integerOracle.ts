import bigInt from 'big-integer';
import { readNumber } from '@/services/math/reader/readText';
import type { Answer, Inputs } from '@/services/solver/core';
import { isBlank } from '@/services/solver/core/readFields';
import { assertProperty } from '../fault';

/** Verifies a GCD, an LCM or a prime factorization of `inputs`. Other answers pass. */
export function verifyIntegerAnswer({ key, data }: Answer, inputs: Inputs): void {
  if (data.kind === 'integer') {
    const integers = readIntegers(inputs.numbers);
    const hasZero = integers.some((integer) => integer.isZero());
    const expected =
      key === 'lcm' && hasZero ? 0 : integers.reduce(key === 'gcd' ? bigInt.gcd : bigInt.lcm);
    assertProperty(data.digits === String(expected), `Wrong ${key}`, { expected });
  }
  if (data.kind === 'factors') {
    const product = data.primePowers.reduce(
      (total, [prime, exponent]) => total * prime ** exponent,
      1
    );
    assertProperty(readIntegers(inputs.n)[0].equals(product), 'Factors have another product', {
      product,
    });
    assertProperty(
      data.primePowers.every(([prime]) => bigInt(prime).isPrime()),
      'Factor is not prime'
    );
  }
}

function readIntegers(input: Inputs[string]): bigInt.BigInteger[] {
  return [input]
    .flat()
    .filter((item) => !isBlank(item))
    .map((item) => bigInt(readNumber(String(item)).value.double).abs());
}
