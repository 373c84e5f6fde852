import { Failure } from '#rules/failure';
import { problemWith } from '#rules/text';
import { writingText } from '#rules/writing';

/** Keeps new words for the version on screen. Until they are saved, more typing joins the same edit. */
export function keepEdit(desk, { currentVersion, revision }, text, newId) {
  desk.edit.write({ ...(desk.edit.read() ?? { id: newId(), n: currentVersion, revision }), text });
  // A failed attempt began from other words, so it is not offered again.
  desk.attempt.write(undefined);
}

async function send(desk) {
  const edit = desk.edit.read();
  if (!edit) return;
  if (problemWith(writingText, edit.text)) throw new Failure('edit_unfit');
  await desk.saved.write(await desk.server.saveEdit(edit));
  if (desk.edit.read() === edit) desk.edit.write(undefined);
}

let lastSave = Promise.resolve();

/** Sends what has been typed so far. Saves go one at a time, so older words never overtake newer. */
export function saveEdit(desk) {
  const save = lastSave.then(() => send(desk));
  lastSave = save.catch(() => {});
  return save;
}
