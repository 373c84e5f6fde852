// TeX as a line of Unicode, which wraps, scales and is read aloud like the words around it.
import { parseXml } from '@rgrove/parse-xml';
import temml from 'temml';

const pairs = (from, to) => new Map([...from].map((char, index) => [char, [...to][index]]));

const RAISED = pairs('0123456789+−=()abcdefghijklmnoprstuvwxyzT∘′″∗', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᵀ°′″*');
const LOWERED = pairs('0123456789+−=()aehijklmnoprstuvx', '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ');
const ACCENTS = pairs('→ˆ^‾˙¨~˜', '\u20d7\u0302\u0302\u0305\u0307\u0308\u0303\u0303');
const ENCLOSURES = { top: '\u0305', updiagonalstrike: '\u0336' };

// One number, one symbol with its scripts, a differential, or something wholly in brackets; perhaps under a root.
const ONE_TERM = /^√?([\d.]+|[d∂Δ]?[^\s\d]|\([^()]*\))[\p{M}\p{No}\p{Lm}′!]*$/u;
// Signs that bind less tightly than a fraction's stroke.
const LOOSE = /^[^÷/!\u2061-\u2064]?$/;

const tidy = (text) =>
  text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ (?=[)\],\n])|([([\n]) /g, '$1')
    .trim();
const grouped = (text) => (ONE_TERM.test(text) ? text : `(${text})`);
const rooted = (text) => `√${text.startsWith('√') ? `(${text})` : grouped(text)} `;
const marked = (text, mark) => text.replace(/\S/gu, `$&${mark}`);

function script(text, alphabet, sign) {
  const chars = [...text.replace(/ /g, '')];
  if (chars.every((char) => alphabet.has(char))) return chars.map((char) => alphabet.get(char)).join('');
  return `${sign}${grouped(text)} `;
}

const raised = (text) => script(text, RAISED, '^');
const lowered = (text) => script(text, LOWERED, '_');

/** The element inside any wrappers that hold nothing else. */
function core(node) {
  const inner = node.children.filter(({ text }) => text.trim());
  return /^m(row|style|padded)$/.test(node.name) && inner.length === 1 ? core(inner[0]) : node;
}

const isFraction = (node) => core(node).name === 'mfrac' && !core(node).attributes.linethickness;

/** A row of terms. On one line a fraction needs brackets beside a factor: "1/2x" would be read as another formula. */
function row({ children }) {
  const terms = children.filter(({ text }) => text.trim());
  const isLoose = (term) => !term || (core(term).name === 'mo' && LOOSE.test(term.text));
  return children
    .map((child) => {
      const text = write(child);
      if (!isFraction(child)) return text;
      const [before, after] = [-1, 1].map((step) => terms[terms.indexOf(child) + step]);
      if (before?.name === 'mn' && /^\d+\/\d+$/.test(text)) return ` ${text} `;
      return isLoose(before) && isLoose(after) ? text : `(${text})`;
    })
    .join('');
}

function operator({ text, attributes: { form, fence, separator, lspace } }) {
  if (/^[\u2061-\u2064]$/.test(text)) return '';
  if (separator) return `${text} `;
  return fence || /^(pre|post)fix$/.test(form) || lspace === '0em' ? text : ` ${text} `;
}

/** Aligned equations take a line each. A matrix or a list of cases stays on one, inside its brackets. */
function table({ children, parent }) {
  const lines = children.map((line) => partsOf(line).filter(Boolean));
  if (!parent.children[0].attributes.fence) return lines.map((cells) => cells.join(' ')).join('\n');
  return lines.map((cells) => cells.map((cell) => cell.replace(/,$/, '')).join(', ')).join('; ');
}

function scripted(node, below, above) {
  const [base, ...scripts] = partsOf(node);
  const whole = /^m(frac|sqrt|root|sup)$/.test(core(node.children[0]).name) ? `(${base})` : base;
  const low = below ? lowered(scripts[0]) : '';
  return above ? whole + low.trimEnd() + raised(scripts.at(-1)) : whole + low;
}

function stacked(node, below, above) {
  const [base, { name, text: sign }] = node.children;
  if (name === 'mo' && above && ACCENTS.has(sign)) return marked(write(base), ACCENTS.get(sign));
  if (/^[⏞⏟]$/.test(sign)) return grouped(tidy(write(base)));
  return ` ${scripted(node, below, above)} `;
}

const WRITERS = {
  mo: operator,
  mspace: ({ attributes }) => (parseFloat(attributes.width) > 0 ? ' ' : ''),
  mphantom: () => '',
  mtable: table,
  mfrac: (node) => (isFraction(node) ? partsOf(node).map(grouped).join('/') : partsOf(node).map(grouped).join(' C ')),
  msqrt: (node) => rooted(tidy(row(node))),
  mroot(node) {
    const [base, degree] = partsOf(node);
    return ` ${raised(degree)}${rooted(base)}`;
  },
  menclose: (node) => marked(row(node), ENCLOSURES[node.attributes.notation] ?? ''),
  msub: (node) => scripted(node, true, false),
  msup: (node) => scripted(node, false, true),
  msubsup: (node) => `${scripted(node, true, true)} `,
  munder: (node) => stacked(node, true, false),
  mover: (node) => stacked(node, false, true),
  munderover: (node) => stacked(node, true, true),
};

// Few fonts have Unicode's bold and italic letters.
const letters = ({ text }) => text.replace(/[\u{1d400}-\u{1d7ff}]/gu, (letter) => letter.normalize('NFKC'));

const write = (node) => (/^m(i|n|text)$/.test(node.name) ? letters : (WRITERS[node.name] ?? row))(node);

const partsOf = (node) => node.children.map((child) => tidy(write(child)));

/** A formula as readable text, or undefined if it is not TeX that can be read. */
export function formulaText(tex) {
  try {
    // In TeX a bare % hides the rest of the line, but a model that writes one means per cent.
    const source = tex.replace(/\\?%/g, '\\%');
    return tidy(write(parseXml(temml.renderToString(source, { displayMode: true, throwOnError: true })).root));
  } catch {
    return undefined;
  }
}
