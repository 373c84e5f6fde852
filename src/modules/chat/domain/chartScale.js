const MOST_STEPS = 4;

/** An axis for some figures: the size of a round `step`, and how many steps reach `above` and `below` zero. */
export function scaleOf(values) {
  const [top, bottom] = [Math.max(0, ...values), Math.max(0, ...values.map((value) => -value))];
  const rough = (top + bottom || 1) / MOST_STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 2.5, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  return { step, above: Math.max(1, Math.ceil(top / step)), below: Math.ceil(bottom / step) };
}
