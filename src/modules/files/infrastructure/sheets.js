import { read, utils } from 'xlsx';
import { Failure } from '#rules/failure';
import { oneLine } from '#rules/text';

const OPTIONS = { dense: true, raw: true, cellFormula: false, cellHTML: false };

// On a tie the first wins, since commas also turn up inside numbers and sentences.
const SEPARATORS = ['\t', ';', ','];
const SAMPLE_CHARS = 20_000;
// Many systems export a web page's table, or XML, under Excel's name.
const MARKUP = /^\s*<(\?xml|!doctype|html|meta|table)/i;

/** The rows that have something in them, each as its values look in a spreadsheet. */
const rowsOf = (sheet) =>
  Object.values(sheet?.['!data'] ?? [])
    .map((row) => Array.from(row ?? [], (cell) => oneLine(utils.format_cell(cell))))
    .filter((row) => row.some(Boolean));

const linesOf = (rows) => rows.map((row) => row.join('\t').trimEnd()).join('\n');

/** How many rows a separator cuts into the same number of cells. xlsx's own guess is fooled by decimal commas. */
function evenRows(separator, text) {
  const rowsByWidth = {};
  for (const line of text
    .slice(0, SAMPLE_CHARS)
    .replace(/"[^"]*"/g, '')
    .split('\n')) {
    const { length } = line.split(separator);
    if (length > 1) rowsByWidth[length] = (rowsByWidth[length] ?? 0) + 1;
  }
  return Math.max(0, ...Object.values(rowsByWidth));
}

/** Every sheet of a workbook under its name, a row to a line with tabs between the cells. */
export function workbookText(data, type = 'array') {
  try {
    const { SheetNames, Sheets } = read(data, { ...OPTIONS, type });
    return SheetNames.map((name) => [name, linesOf(rowsOf(Sheets[name]))])
      .filter(([, lines]) => lines)
      .map(([name, lines]) => `# ${name}\n${lines}`)
      .join('\n\n');
  } catch (error) {
    throw new Failure(/password|encrypt/i.test(error.message) ? 'file_locked' : 'file_corrupt', error);
  }
}

/** The same for a table that was saved as text. */
export function tableText(text) {
  if (MARKUP.test(text)) return workbookText(text.trim(), 'string');
  const scores = SEPARATORS.map((separator) => evenRows(separator, text));
  // With this first line, xlsx neither guesses the separator nor takes a text that starts with "ID" for another format.
  const table = text.replace(/^(sep=.\n)?/i, `sep=${SEPARATORS[scores.indexOf(Math.max(...scores))]}\n`);
  return linesOf(rowsOf(read(table, { ...OPTIONS, type: 'string' }).Sheets.Sheet1));
}
