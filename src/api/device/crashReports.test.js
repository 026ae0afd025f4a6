import * as Sentry from '@sentry/react-native';
import {createCrashReports} from './crashReports.js';

// The real library runs, and only its way out to the native side is replaced.
jest.mock('@sentry/react-native', () => {
  const real = jest.requireActual('@sentry/react-native');
  const sent = [];
  const transport = () => ({
    send: async envelope => void sent.push(envelope),
    flush: async () => true,
  });
  return {
    ...real,
    sent,
    init: jest.fn(options => real.init({...options, transport, enableNative: false})),
  };
});

afterAll(() => Sentry.close());

test('without a DSN nothing starts', () => {
  createCrashReports({sentryDsn: ''}).report(new Error('unheard'));
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a material’s name and a token planted in an error do not leave', async () => {
  const {report} = createCrashReports({sentryDsn: 'https://key@127.0.0.1/1'});
  Sentry.addBreadcrumb({message: 'Tapped Secret Dubbing'});
  Sentry.setExtra('header', 'Bearer planted-token');
  report(
    Object.assign(new TypeError('Secret Dubbing\n    at Secret Dubbing (planted-token:1:1)'), {
      cause: new Error('planted-token'),
    }),
  );
  await Sentry.flush();

  const sent = JSON.stringify(Sentry.sent);
  expect(sent).toContain('TypeError');
  expect(sent).not.toMatch(/Secret|planted/);
});
