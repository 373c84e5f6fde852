import { deviceStore } from '@/shared/lib/deviceStore';
import { newDraft } from '../domain/draft';
import { openDraft } from '../infrastructure/draftStore';
import { askGuide } from './askGuide';

test('a reply that arrives after its draft was discarded does not bring the draft back', async () => {
  const store = deviceStore('ann');
  const draft = openDraft(store, newDraft('agent'));
  draft.update(() => ({ talk: [{ role: 'user', id: '1', text: 'A cook' }] }));
  expect(store.names()).toHaveLength(1);

  const stream = () => draft.discard().then(() => ({ changes: { name: 'Chef Bo' }, reply: 'Done.' }));
  await askGuide({ draft, stream, show() {} });
  expect(store.names()).toEqual([]);
});
