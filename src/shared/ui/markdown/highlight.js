import bash from 'refractor/bash';
import c from 'refractor/c';
import { refractor } from 'refractor/core';
import cpp from 'refractor/cpp';
import csharp from 'refractor/csharp';
import css from 'refractor/css';
import dart from 'refractor/dart';
import go from 'refractor/go';
import java from 'refractor/java';
import javascript from 'refractor/javascript';
import json from 'refractor/json';
import jsx from 'refractor/jsx';
import kotlin from 'refractor/kotlin';
import markup from 'refractor/markup';
import php from 'refractor/php';
import python from 'refractor/python';
import r from 'refractor/r';
import ruby from 'refractor/ruby';
import rust from 'refractor/rust';
import sql from 'refractor/sql';
import swift from 'refractor/swift';
import tsx from 'refractor/tsx';
import typescript from 'refractor/typescript';
import yaml from 'refractor/yaml';

const GRAMMARS = [
  bash,
  c,
  cpp,
  csharp,
  css,
  dart,
  go,
  java,
  javascript,
  json,
  jsx,
  kotlin,
  markup,
  php,
  python,
  r,
  ruby,
  rust,
  sql,
  swift,
  tsx,
  typescript,
  yaml,
];
GRAMMARS.forEach((grammar) => refractor.register(grammar));

// Past this, colouring would hold the screen up.
const MOST_CHARS = 20_000;

const KINDS = {
  faint: ['comment'],
  lilac: ['keyword', 'atrule', 'tag', 'selector', 'important'],
  mint: ['string', 'char', 'attr-value', 'regex'],
  amber: ['number', 'boolean', 'constant', 'symbol', 'attr-name', 'variable'],
  cyan: ['function', 'class-name', 'builtin', 'property'],
};

const TONES = new Map(Object.entries(KINDS).flatMap(([tone, kinds]) => kinds.map((kind) => [kind, tone])));

function runsOf(node, outer) {
  if (node.type === 'text') return [{ text: node.value, tone: outer }];
  const tone = node.properties?.className.map((kind) => TONES.get(kind)).find(Boolean) ?? outer;
  return node.children.flatMap((child) => runsOf(child, tone));
}

/** Code as runs of `{text, tone?}`. `label` is what follows the opening fence, such as `C++` or `js title="a.js"`. */
export function highlight(code, label) {
  const language = label.toLowerCase().split(/[\s:]/)[0].replace('++', 'pp').replace('#', 'sharp');
  const known = code.length <= MOST_CHARS && refractor.listLanguages().includes(language);
  return known ? runsOf(refractor.highlight(code, language)) : [{ text: code }];
}
