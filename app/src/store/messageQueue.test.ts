import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { ApiFailure } from '../services/failure';
import { createMessageQueue } from './messageQueue';

const question = (id, extra = {}) => ({
  id,
  userId: 'ann',
  attemptId: 'first',
  text: `Question ${id}`,
  viaVoice: false,
  ...extra,
});

const settle = () => new Promise((resolve) => setTimeout(resolve, 0));

/** A server that takes each id once. `faults` says how each try in turn goes wrong, if it does. */
function setUp({ user = 'ann', faults = [] } = {}) {
  const world = { user, taken: [], tries: [] };
  const link = {
    sender: () => world.user,
    async deliver({ id }) {
      world.tries.push(id);
      const fault = faults.shift();
      if ((!fault || fault === 'replyLost') && !world.taken.includes(id)) world.taken.push(id);
      if (fault)
        throw new ApiFailure(fault === 'replyLost' ? 'offline' : fault, `It was ${fault}.`);
    },
  };
  return { world, link, queue: createMessageQueue(link) };
}

const states = (queue) =>
  queue.useQueue.getState().questions.map(({ id, state }) => `${id} ${state}`);

beforeEach(() => AsyncStorage.clear());

test('holds questions while offline, then sends them in order', async () => {
  const { world, queue } = setUp({ user: null });
  ['a', 'b', 'c'].forEach((id) => queue.add(question(id)));
  await settle();
  expect(states(queue)).toEqual(['a waiting', 'b waiting', 'c waiting']);

  world.user = 'ann';
  await Promise.all([queue.flush(), queue.flush()]);
  expect(world.tries).toEqual(['a', 'b', 'c']);
  expect(states(queue)).toEqual([]);
});

test('survives the app being killed', async () => {
  const { world, link, queue } = setUp({ user: null });
  queue.add(question('a', { viaVoice: true }));
  await settle();

  const relaunched = createMessageQueue(link);
  await relaunched.restore();
  expect(relaunched.useQueue.getState().questions).toMatchObject([{ id: 'a', viaVoice: true }]);
  world.user = 'ann';
  await relaunched.flush();
  expect(world.taken).toEqual(['a']);
});

test('a refused question says why and does not block the rest', async () => {
  const { world, queue } = setUp({ faults: ['refused'] });
  queue.add(question('a'));
  queue.add(question('b'));
  await settle();
  expect(world.taken).toEqual(['b']);
  expect(queue.useQueue.getState().questions).toMatchObject([
    { id: 'a', state: 'refused', reason: 'It was refused.' },
  ]);
});

test.each(['timeout', 'unavailable'])(
  'after %s, only its own attempt waits for Retry',
  async (fault) => {
    const { world, queue } = setUp({ faults: [fault] });
    queue.add(question('a'));
    queue.add(question('b'));
    queue.add(question('c', { attemptId: 'second' }));
    await settle();
    expect(states(queue)).toEqual(['a failed', 'b waiting']);

    queue.retry('a');
    await settle();
    expect(world.taken).toEqual(['c', 'a', 'b']);
  },
);

test('discarding a failed question lets the next one go', async () => {
  const { world, queue } = setUp({ faults: ['unavailable'] });
  queue.add(question('a'));
  queue.add(question('b'));
  await settle();
  queue.remove(({ id }) => id === 'a');
  await settle();
  expect(world.taken).toEqual(['b']);
});

test('after a 401, the queue waits for the same user', async () => {
  const { world, queue } = setUp({ faults: ['signedOut'] });
  queue.add(question('a'));
  await settle();

  world.user = 'bob';
  queue.add(question('b', { userId: 'bob' }));
  await settle();
  expect(world.taken).toEqual(['b']);

  world.user = 'ann';
  await queue.flush();
  expect(world.taken).toEqual(['b', 'a']);
});

test('whatever goes wrong on the way, every question arrives once and in order', async () => {
  const fault = fc.constantFrom(
    undefined,
    'offline',
    'replyLost',
    'timeout',
    'unavailable',
    'signedOut',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 6 }),
      fc.array(fault, { maxLength: 8 }),
      async (count, faults) => {
        const { world, queue } = setUp({ faults: [...faults] });
        const ids = Array.from({ length: count }, (_, index) => `q${index}`);
        ids.forEach((id) => queue.add(question(id)));
        for (let round = 0; round <= faults.length; round += 1) {
          await settle();
          const [stuck] = queue.useQueue.getState().questions;
          if (stuck) queue.retry(stuck.id);
        }
        await settle();
        expect(world.taken).toEqual(ids);
        expect(states(queue)).toEqual([]);
      },
    ),
    { seed: 8, numRuns: 50 },
  );
});
