import { Event } from '@bugsnag/core';
import { scrubReport } from './scrubReport';

const PRIVATE = 'reader@example.com';

const reportOf = thrown =>
  Event.create(
    thrown,
    false,
    { severity: 'error', unhandled: true, severityReason: { type: 'test' } },
    'promise rejection tracking',
  );

const hermesError = (message, cause?) =>
  Object.assign(new TypeError(message, { cause }), {
    stack: `TypeError: ${message}\n    at printAd (address at index.android.bundle:1:4242)`,
  });

test.each([
  ['its message', hermesError(`No account for ${PRIVATE}`)],
  ['a line that looks like a frame', hermesError(`Sale\nat ${PRIVATE} 5:30`)],
  ['its cause', hermesError('Request failed', hermesError(PRIVATE))],
  ['a cause that is no Error', hermesError('Refused', { email: PRIVATE })],
])('a report keeps the class and frames, but not text in %s', (_, error) => {
  const report = reportOf(error);
  expect(JSON.stringify(report)).toContain(PRIVATE);

  expect(scrubReport(report)).toBe(true);

  expect(JSON.stringify(report)).not.toContain(PRIVATE);
  expect(report.errors[0]).toMatchObject({
    errorClass: 'TypeError',
    stacktrace: [{ columnNumber: 4242 }],
  });
});

test('a thrown value that is no Error is not reported', () => {
  expect(scrubReport(reportOf({ email: PRIVATE }))).toBe(false);
});
