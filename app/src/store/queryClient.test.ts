import { QueryObserver } from '@tanstack/react-query';
import { ApiFailure } from '../services/failure';
import { queryClient } from './queryClient';

test('a screen that has read only the data still hears of a failure', async () => {
  const failure = new ApiFailure('refused', 'No such attempt.');
  const observer = new QueryObserver(queryClient, {
    queryKey: ['attempt'],
    queryFn: () => Promise.reject(failure),
  });
  observer.trackProp('data');
  const heard = [];
  const stop = observer.subscribe(({ error }) => heard.push(error));
  await observer.refetch();
  stop();
  expect(heard).toContain(failure);
});
