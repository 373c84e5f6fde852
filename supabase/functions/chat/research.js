import * as z from 'zod';
import { quoted, QUOTED_RULE } from '../_shared/prompting.js';
import { completeObject } from '../_shared/providers/model.js';
import { chartData, mindMapTree, outlineSections } from '../_shared/rules/blocks.js';
import { figuresIn } from './figures.js';

const arrangement = z.object({
  outline: outlineSections,
  mindMap: mindMapTree,
  chart: chartData.nullable().catch(null),
});

const INSTRUCTIONS = [
  'Arrange the report, in its own language, as an outline (each section with a few short points) and a mind map.',
  'If the quoted sources give figures that can be compared, add a chart. Copy each figure exactly as a source has ' +
    'it, with the unit in the name of its series. Never estimate, convert or round one. Otherwise the chart is null.',
  QUOTED_RULE,
].join('\n\n');

function isSourced(chart, findings) {
  const known = figuresIn(findings.join('\n'));
  return chart.series.every(({ values }) => values.every((value) => known.has(Math.abs(value))));
}

/** The blocks under a research report. A chart with any figure that is not in the `findings` is left out. */
export async function researchBlocks({ report, findings, signal }) {
  const { outline, mindMap, chart } = await completeObject({
    name: 'researchBlocks',
    schema: arrangement,
    system: INSTRUCTIONS,
    messages: [{ role: 'user', content: `${quoted(findings.join('\n\n'))}\n\nThe report:\n${report}` }],
    signal,
  });
  return [
    { type: 'outline', sections: outline },
    { type: 'mindmap', root: mindMap },
    ...(chart && isSourced(chart, findings) ? [{ type: 'chart', ...chart }] : []),
  ];
}
