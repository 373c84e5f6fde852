import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { deviceStore, openDeviceStore, storedValues } from './deviceStore';

async function restartAs(account) {
  storedValues.store.setState({}, true);
  await openDeviceStore(account);
  const store = deviceStore(account);
  return Object.fromEntries(store.names().map((name) => [name, store.read(name)]));
}

beforeEach(() => AsyncStorage.clear());

test('after a restart, each account has the last value of everything that it wrote, and nothing else', async () => {
  const write = fc.tuple(
    fc.constantFrom('ann', 'ben'),
    fc.constantFrom('a', 'b'),
    fc.option(fc.string({ unit: 'binary' }), { nil: undefined }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(write), async (writes) => {
      await AsyncStorage.clear();
      await Promise.all(writes.map(([account, name, value]) => deviceStore(account).write(name, value)));
      expect(await restartAs('ann')).toEqual(
        Object.fromEntries(writes.filter(([account]) => account === 'ann').map((each) => each.slice(1))),
      );
    }),
  );
});

test('what a guest typed joins the draft of the member who signs in, and leaves the guest’s', async () => {
  await deviceStore('ann').write('draft', 'from before');
  await deviceStore().write('draft', 'as a guest');
  expect(await restartAs('ann')).toEqual({ draft: 'from before\n\nas a guest' });
  expect(await restartAs(undefined)).toEqual({});
});

test('one unreadable value costs only itself', async () => {
  await deviceStore('ann').write('whole', 'kept');
  await AsyncStorage.setItem(deviceStore('ann').keyOf('torn'), '{"half');
  expect(await restartAs('ann')).toEqual({ whole: 'kept' });
});
