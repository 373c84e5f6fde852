import { useLoaded } from '../../hooks/useLoaded';
import { Span } from '../Text';

const loadFormulaText = () => import('./formulaText');

/** For a formula that is unfinished or unknown: its words and signs without TeX's own marks. */
const roughly = (tex) =>
  tex
    .replace(/\\(begin|end)\{\w*\*?\}?|\\(left|right|text)\b|[\\&]/g, ' ')
    .replace(/[{}]/g, (brace) => (brace === '{' ? '(' : ')'))
    .trim();

export function Formula({ tex }) {
  const converter = useLoaded('formulas', loadFormulaText);
  return <Span tone="lilac">{converter?.formulaText(tex) ?? roughly(tex)}</Span>;
}
