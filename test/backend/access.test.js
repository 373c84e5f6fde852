// Walks all that the API exposes, as a guest and as a second member. Anything new fails until it has a rule here.
import { fillAccount } from '../support/belongings.js';
import { inDatabase, relationsIn, rowsNaming } from '../support/database.js';
import { addFileRow } from '../support/files.js';
import { dataOf, guest, newId, newMember, service } from '../support/stack.js';

/** Each table and view is closed to all but the member whose row it is. The column names one of Ann's rows. */
const RELATIONS = {
  agent_reports: 'reporter_id',
  agent_revisions: 'agent_id',
  agents: 'id',
  decks: 'id',
  file_analyses: 'file_id',
  file_assets: 'id',
  file_passages: 'file_id',
  image_gens: 'id',
  messages: 'thread_id',
  purchases: 'song_id',
  songs: 'id',
  stem_jobs: 'song_id',
  stem_purchases: 'song_id',
  threads: 'id',
  users: 'id',
  writing_versions: 'writing_id',
  writings: 'id',
};

const BUCKETS = ['avatars', 'decks', 'drawings', 'files', 'pictures', 'songs', 'stems'];

// For an RPC that others may call, the arguments that aim it at Ann's things without her links.
const FOR_GUESTS = {
  agent_by_id: ({ agent }) => ({ agent: agent.id }),
  agent_by_link: ({ agent }) => ({ token: agent.id }),
  search_agents: ({ agent }) => ({ query: agent.name }),
};

const FOR_MEMBERS = {
  edit_writing: ({ writing }) => ({ writing: writing.id, edit: { id: newId(), n: 1, revision: 0, text: 'Mine now' } }),
  list_library: () => ({}),
  list_threads: ({ threadId }) => ({ thread: threadId }),
  remove_from_library: ({ song }) => ({ item: song.id }),
  report_agent: ({ agent }) => ({ agent: agent.id, reason: 'spam' }),
  report_upload: ({ upload }) => ({ file: upload.id, failure: 'unreachable' }),
  reset_agent_link: ({ agent }) => ({ agent: agent.id }),
  revert_writing: ({ writing }) => ({ writing: writing.id, version: 1 }),
  set_song_link: ({ song }) => ({ song: song.id, shared: false }),
  stop_answer: ({ answer }) => ({ answer: answer.id }),
  thread_messages: ({ threadId }) => ({ thread: threadId }),
  writing_by_id: ({ writing }) => ({ writing: writing.id }),
};

const FOR_THE_SERVICE = `add_drawing_picture add_writing_version begin_analysis begin_departure begin_drawing begin_job
  begin_turn end_departure match_passages place_deck_pictures put_passages revive_jobs save_answer save_job
  settle_purchase spend_allowance take_job unused_objects visible_avatars writing_source`.split(/\s+/);

const DENIED = '42501';

let bob, things, ids, before;
beforeAll(async () => {
  const ann = await newMember();
  bob = await newMember();
  things = { ...(await fillAccount(ann)), upload: await addFileRow(ann) };
  const answer = { thread_id: things.threadId, turn: 2, role: 'assistant', status: 'streaming' };
  things.answer = await dataOf(service.from('messages').insert(answer).select().single());
  ids = [ann.id, things.threadId, ...Object.values(things).flatMap(({ id }) => id ?? [])];
  before = await rowsNaming(ids);
});

afterEach(async () => expect(await rowsNaming(ids)).toEqual(before));

// `_local_admin` belongs to the local emulator, not to the migrations.
const rpcs = () =>
  inDatabase(
    (sql) => sql`
      select proname as name, coalesce(proargnames[:pronargs], '{}') as parameters
      from pg_proc where pronamespace = 'public'::regnamespace and proname <> '_local_admin'`,
  );

test('every table, view, RPC and bucket has a rule', async () => {
  const relations = await relationsIn(['public'], { views: true });
  expect(relations.sort()).toEqual(Object.keys(RELATIONS).map((name) => `public.${name}`));
  expect((await rpcs()).map(({ name }) => name).sort()).toEqual(
    [...Object.keys({ ...FOR_GUESTS, ...FOR_MEMBERS }), ...FOR_THE_SERVICE].sort(),
  );
  const buckets = await inDatabase((sql) => sql`select id, public from storage.buckets order by id`);
  expect([...buckets]).toEqual(BUCKETS.map((id) => ({ id, public: false })));
});

test('every table has row-level security, and the private schema is closed', async () => {
  const open = (sql) =>
    sql`select tablename from pg_tables where schemaname in ('public', 'private') and not rowsecurity`;
  expect([...(await inDatabase(open))]).toEqual([]);
  for (const relation of await relationsIn(['private'], { views: true })) {
    const [schema, name] = relation.split('.');
    for (const client of [guest, bob.client]) expect((await client.schema(schema).from(name).select()).data).toBeNull();
  }
});

test.each(Object.entries(RELATIONS))("nobody else reads or writes a member's %s", async (name, key) => {
  const [row] = await dataOf(service.from(name).select().in(key, ids));
  expect(row).toBeDefined();
  for (const client of [guest, bob.client]) {
    const { data } = await client.from(name).select();
    expect(data?.filter(({ id }) => id !== bob.id) ?? []).toEqual([]);
    expect((await client.from(name).insert({ ...row, ...(row.id && { id: newId() }) })).error).not.toBeNull();
    for (const [column, value] of Object.entries(row)) {
      const change = client.from(name).update({ [column]: value }, { count: 'exact' });
      expect((await change.in(key, ids)).count).toBeFalsy();
    }
    expect((await client.from(name).delete({ count: 'exact' }).in(key, ids)).count).toBeFalsy();
  }
});

test.each(Object.entries({ ...FOR_GUESTS, ...FOR_MEMBERS }))(
  "%s gives away nothing of a member's",
  async (name, aim) => {
    expect((await dataOf(bob.client.rpc(name, aim(things)))) || []).toEqual([]);
    const asGuest = name in FOR_GUESTS ? { data: [] } : { error: { code: DENIED } };
    expect(await guest.rpc(name, aim(things))).toMatchObject(asGuest);
  },
);

test.each(FOR_THE_SERVICE)('only the service runs %s', async (name) => {
  const { parameters } = (await rpcs()).find((rpc) => rpc.name === name);
  const blanks = Object.fromEntries(parameters.map((parameter) => [parameter, null]));
  for (const client of [guest, bob.client]) expect((await client.rpc(name, blanks)).error?.code).toBe(DENIED);
});

test.each(BUCKETS)("nobody else lists, reads or writes a member's objects in %s", async (name) => {
  const object = before['storage.objects'].map((line) => JSON.parse(line)).find(({ bucket_id }) => bucket_id === name);
  const folder = object.name.replace(/\/[^/]+$/, '');
  for (const client of [guest, bob.client]) {
    const bucket = client.storage.from(name);
    const write = (key) => bucket.upload(key, 'mine', { contentType: object.metadata.mimetype, upsert: true });
    for (const listing of [bucket.list(), bucket.list(folder)]) expect((await listing).data ?? []).toEqual([]);
    const attempts = [
      bucket.download(object.name),
      bucket.createSignedUrl(object.name, 60),
      bucket.copy(object.name, `${bob.id}/${newId()}`),
      write(object.name),
      write(`${folder}/${newId()}`),
    ];
    for (const attempt of attempts) expect((await attempt).data).toBeNull();
    await bucket.remove([object.name]);
  }
});
