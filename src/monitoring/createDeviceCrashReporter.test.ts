import * as Sentry from '@sentry/react-native';

import { createDeviceCrashReporter } from './createDeviceCrashReporter';

const mockSend = jest.fn();

// The real SDK with the app's options; only the transport is replaced.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: async () => true });
  return {
    ...sdk,
    init: jest.fn((options) => sdk.init({ ...options, transport, patchGlobalPromise: false })),
  };
});

const DSN = 'http://key@127.0.0.1/1';

beforeEach(() => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  mockSend.mockReset().mockResolvedValue({});
});
afterAll(() => Sentry.close());

test('without a DSN, Sentry is not initialised', () => {
  createDeviceCrashReporter(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test.each([
  [
    'an error',
    new Error(
      'Annemarie: Geburtstagstorte\nannemarie@example.at:1:2\n    at Geburtstagstorte (Annemarie:3:4)',
      { cause: new Error('Annemarie') },
    ),
  ],
  ['a string', 'Annemarie Geburtstagstorte annemarie@example.at'],
  ['an object', { name: 'Annemarie', note: 'Geburtstagstorte', 'annemarie@example.at': true }],
])(
  'the event for %s contains no profile name, note or e-mail address',
  async (_description, error) => {
    const reporter = createDeviceCrashReporter(DSN);
    Sentry.setUser({ email: 'annemarie@example.at' });
    Sentry.addBreadcrumb({ message: 'Geburtstagstorte' });
    reporter.reportError(error);
    await Sentry.flush();

    expect(mockSend).toHaveBeenCalledTimes(1);
    const envelopeText = JSON.stringify(mockSend.mock.calls[0][0]);
    expect(envelopeText).toContain('"exception":{"values":[{"type":"Error"');
    expect(envelopeText).not.toMatch(/annemarie|geburtstagstorte|example\.at/i);
  },
);

test('an event is dropped when Sentry is unreachable', async () => {
  mockSend.mockRejectedValue(new Error('network request failed'));
  createDeviceCrashReporter(DSN).reportError(new TypeError('value is undefined'));
  await Sentry.flush();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(mockSend).toHaveBeenCalledTimes(1);
  expect(Sentry.getClient().getOptions()).toMatchObject({ enableNative: false });
});
