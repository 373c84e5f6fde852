import fc from 'fast-check';
import { formulaText } from './formulaText';

const tex = String.raw;

test.each([
  [tex`x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}`, 'x = (−b ± √(b² − 4ac))/(2a)'],
  [tex`E=\frac{1}{2}mv^2`, 'E = (1/2)mv²'],
  [tex`2\frac{1}{2} + a \div \dfrac{b}{c}`, '2 1/2 + a ÷ (b/c)'],
  [tex`\sum_{i=1}^n i^2 \le \int_0^\infty e^{-x}\,dx`, '∑ᵢ₌₁ⁿ i² ≤ ∫₀^∞ e⁻ˣ dx'],
  [tex`\sin^2\theta + \sqrt[3]{8} + \sqrt{2}x + e^{i\pi}`, 'sin² θ + ³√8 + √2 x + e^(iπ)'],
  [tex`\boxed{90^\circ} = 50% \text{ 的角}`, '90° = 50% 的角'],
  [tex`\begin{pmatrix}1&2\\3&4\end{pmatrix}\mathbf{v}`, '(1, 2; 3, 4)v'],
  [tex`\begin{align}a&=b\\&=c\end{align}`, 'a = b\n= c'],
  [tex`\ce{2H2 + O2 -> 2H2O}`, '2 H₂ + O₂ → 2 H₂O'],
  [tex`\frac{1}{`, undefined],
])('%s reads as %s', (formula, text) => {
  expect(formulaText(formula)).toBe(text);
});

test('a formula on one line has the value that it had in TeX', () => {
  const { sum } = fc.letrec((part) => {
    const two = (first, second, join) => fc.tuple(part(first), part(second)).map(([a, b]) => join(a, b));
    return {
      term: fc.oneof(
        { maxDepth: 3 },
        fc.integer({ min: 1, max: 99 }).map((value) => ({ source: `${value}`, value })),
        two('sum', 'sum', (a, b) => ({ source: tex`\frac{${a.source}}{${b.source}}`, value: a.value / b.value })),
        part('sum').map((a) => ({ source: tex`\sqrt{${a.source}}`, value: Math.sqrt(a.value) })),
        part('sum').map((a) => ({ source: tex`\left(${a.source}\right)^2`, value: a.value ** 2 })),
      ),
      sum: fc.oneof(
        part('term'),
        two('term', 'term', (a, b) => ({ source: `${a.source}+${b.source}`, value: a.value + b.value })),
        two('term', 'term', (a, b) => ({ source: tex`${a.source}\times ${b.source}`, value: a.value * b.value })),
        two('term', 'term', (a, b) => ({ source: tex`${a.source}\div ${b.source}`, value: a.value / b.value })),
      ),
    };
  });
  const AS_CODE = { '×': '*', '÷': '/', '²': '**2', '√': 'Math.sqrt' };
  fc.assert(
    fc.property(sum, ({ source, value }) => {
      const code = formulaText(source)
        .replace(/√(\d+)/g, '√($1)')
        .replace(/[×÷²√]/g, (sign) => AS_CODE[sign]);
      expect(new Function(`return ${code}`)() / value).toBeCloseTo(1, 8);
    }),
  );
});
