import AsyncStorage from '@react-native-async-storage/async-storage';
import { openCache } from '../src/store/cache';
import { useSession } from '../src/store/currentUser';
import { readDrafts, useDrafts } from '../src/store/drafts';
import { createMessageQueue } from '../src/store/messageQueue';
import { usePreferences } from '../src/store/preferences';
import { queries } from '../src/store/queries';
import { queryClient } from '../src/store/queryClient';

const RELEASES = ['0.1.0', '0.2.0'];

test.each(RELEASES)('what %s left on a device opens, and its queue goes out', async (release) => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(jest.requireActual(`./fixtures/${release}.json`)));
  await Promise.all(
    [useSession, useDrafts, usePreferences].map(({ persist }) => persist.rehydrate()),
  );
  const { user } = useSession.getState();
  expect(user).toMatchObject({ tier: 'standard' });
  expect(usePreferences.getState().readAloud).toBe(true);

  const sent = [];
  const queue = createMessageQueue({
    sender: () => user.id,
    deliver: async (question) => void sent.push(question),
  });
  await queue.restore();
  await queue.flush();
  expect(sent).toMatchObject([
    { id: expect.stringMatching(/01$/), text: 'Do you smoke?', viaVoice: false },
    { id: expect.stringMatching(/02$/), text: 'Any allergies?', viaVoice: true },
  ]);

  const { attemptId } = sent[0];
  expect(readDrafts(attemptId)).toMatchObject({
    question: { text: 'Have you ever' },
    testIds: ['lft'],
    decision: { diagnosisText: 'Anaemia' },
  });

  await openCache(user.id);
  const cached = ({ queryKey }) => queryClient.getQueryData(queryKey);
  expect(cached(queries.attempt(attemptId)).messages[0].text).toBe('What brings you in today?');
  expect(cached(queries.history({ status: 'abandoned' })).pages[0].attempts).toHaveLength(1);
  const scored = queryClient
    .getQueryCache()
    .getAll()
    .find(({ state: { data } }) => data.status === 'scored' && data.id).state.data;
  expect(cached(queries.scorecard(scored.id)).scores).toHaveLength(5);
});
