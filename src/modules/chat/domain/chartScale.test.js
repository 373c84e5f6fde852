import fc from 'fast-check';
import { scaleOf } from './chartScale';

test('an axis holds every figure in a few steps', () => {
  fc.assert(
    fc.property(fc.array(fc.integer(), { minLength: 1 }), fc.integer({ min: -12, max: 6 }), (digits, power) => {
      const values = digits.map((value) => value * 10 ** power);
      const { step, above, below } = scaleOf(values);
      expect(values.every((value) => value / step <= above && value / step >= -below)).toBe(true);
      expect(above + below).toBeLessThanOrEqual(6);
    }),
  );
  expect(scaleOf([29, 12])).toEqual({ step: 10, above: 3, below: 0 });
});
