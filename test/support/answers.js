/** An answer with each kind of Markdown that the app draws. */
export const RICH_ANSWER = [
  '## Compound interest',
  'It grows as $A = P(1 + \\frac{r}{n})^{nt}$, so $100 becomes **$121** in two years.',
  '$$\nx = \\frac{-b \\pm \\sqrt{b^2 - 4ac}}{2a}\n$$',
  '| Year | Balance |\n| --- | ---: |\n| 1 | 110 |\n| 2 | 121 |',
  '```python\ndef grow(amount, years):  # yearly\n    return amount * 1.1 ** years, "euros"\n```',
  '1. Save early\n2. Leave it alone',
].join('\n\n');

/** What the model answers when it is asked to arrange a research report. */
export const ARRANGEMENT = {
  outline: [
    { heading: 'Running costs', points: ['A heat pump costs less each year', 'Gas prices swing more'] },
    { heading: 'Fitting', points: ['A boiler is cheaper to fit'] },
  ],
  mindMap: {
    label: 'Home heating',
    children: [
      { label: 'Heat pump', children: [{ label: 'Efficient', children: [] }] },
      { label: 'Boiler', children: [] },
    ],
  },
  chart: {
    kind: 'bar',
    title: 'Yearly cost',
    labels: ['Heat pump', 'Gas boiler'],
    series: [{ name: 'Euros', values: [840, 1150.5] }],
  },
};

/** About so many `tokens` of Markdown, at four characters each. */
export function longAnswer(tokens) {
  const section = `${RICH_ANSWER}\n\n${'Interest that is left alone earns interest of its own, year after year. '.repeat(6)}\n\n`;
  return section.repeat(Math.round((tokens * 4) / section.length)).match(/[^]{1,4}/g);
}
