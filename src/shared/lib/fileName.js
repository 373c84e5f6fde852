import { firstChars, oneLine, storable } from '#rules/text';

// What file systems forbid, what a file URI would misread, and marks that turn the extension round.
const UNSAFE = /[\x00-\x1f\x7f-\x9f<>:"/\\|?*%#[\]{}^`\u202a-\u202e\u2066-\u2069]/g;
// At four bytes a character, this stays under the 255 bytes that a name may have.
const MOST_CHARS = 60;

/** A title as a file name that every system takes. */
export function fileName(title, extension) {
  const stem = firstChars(oneLine(storable(title).replace(UNSAFE, ' ')), MOST_CHARS).replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Castlark'}.${extension}`;
}

/** `name`, or else the first of `stem (2).ext`, `stem (3).ext` and so on that is not taken. */
export function unusedName(name, isTaken) {
  let wanted = name;
  for (let copy = 2; isTaken(wanted); copy += 1) wanted = name.replace(/(\.\w+)?$/, ` (${copy})$1`);
  return wanted;
}
