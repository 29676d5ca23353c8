import { getRoots, solveSystem, solveText, SYSTEM_METHODS } from './support';

test.each(['x/10^20+∛2^3-(2+1/10^20)=0', 'x/10^20+∛2^3=2+1/10^20', 'x/10^20=2+1/10^20-∛2^3'])(
  'refuses %s, whose constant is lost in rounding error',
  (text) => {
    expect(solveText('linear-equation', text).message.key).toBe('math.error.cancellation');
  }
);

test('constants that cancel beside a far larger coefficient give 0', () => {
  expect(getRoots(solveText('linear-equation', 'x+∛2^3=2'))).toEqual([0]);
});

test.each(SYSTEM_METHODS)(
  '%s refuses a system whose constants cancel in rounding error',
  (method) => {
    expect(solveSystem('x/10^20+y=2+1/10^20', '2x/10^20+y=∛2^3', method).status).toBe('invalid');
  }
);
