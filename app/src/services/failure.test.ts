import { toFailure } from './failure';

const answered = (status, data) => ({ isAxiosError: true, response: { status, data } });

test.each([
  ['no reply', { isAxiosError: true, code: 'ERR_NETWORK' }, 'offline'],
  ['a slow reply', { isAxiosError: true, code: 'ETIMEDOUT' }, 'timeout'],
  ["a gateway's error page", answered(502, '<html>Bad gateway</html>'), 'offline'],
  ['a failed patient turn', answered(503, { code: 'patient_unavailable' }), 'unavailable'],
  ['throttling', answered(429, { code: 'rate_limited' }), 'unavailable'],
  ['a dead session', answered(401, { code: 'unauthenticated' }), 'signedOut'],
  ['a wrong password', answered(401, { code: 'wrong_credentials' }), 'refused'],
  ['bad input', answered(400, { code: 'invalid_request' }), 'refused'],
  ['an empty error', answered(500, null), 'unavailable'],
  ['a fault of our own', new TypeError('undefined is not a function'), 'unavailable'],
])('reads %s', (_name, error, kind) => {
  expect(toFailure(error).kind).toBe(kind);
});

test("shows the server's words, and never an exception's", () => {
  expect(
    toFailure(answered(409, { code: 'turn_limit', message: 'No questions left.' })).message,
  ).toBe('No questions left.');
  expect(toFailure(new TypeError('undefined is not a function')).message).toBe(
    'Something went wrong. Try again.',
  );
});
