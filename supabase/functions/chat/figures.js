// Digits in groups of three, as in 1,250 or 1.250 or 1 250, or ungrouped; then perhaps decimals after either mark.
const READINGS = [/(?<!\d)(\d{1,3}(?:[.,' ]\d{3}(?!\d))+)(?:[.,](\d+))?/g, /(\d+)(?:[.,](\d+))?/g];

/** Every number that a text can be read as giving, without its sign. "1,250" is 1250 to some writers, 1.25 to others. */
export function figuresIn(text) {
  const plain = text.normalize('NFKC');
  const found = READINGS.flatMap((reading) => [...plain.matchAll(reading)]);
  return new Set(found.map(([, whole, decimals = '']) => Number(`${whole.replace(/\D/g, '')}.${decimals}`)));
}
