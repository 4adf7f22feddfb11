import type { createCrashReporter as CreateCrashReporter } from '../crash-reporter';

const API_KEY = '0123456789abcdef0123456789abcdef';
const ADDRESS = '12 Example Road';

/** Everything that Bugsnag's real client would have sent, as JSON. */
const mockPayloads: string[] = [];

jest.mock('@bugsnag/delivery-expo', () => () => {
  const record = (payload: unknown, callback?: () => void) => {
    mockPayloads.push(JSON.stringify(payload));
    callback?.();
  };
  return { sendEvent: record, sendSession: record };
});
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));

/** Bugsnag is a singleton, so each test loads its own. */
function loadReporter(apiKey: string | undefined = API_KEY) {
  jest.resetModules();
  const createCrashReporter: typeof CreateCrashReporter =
    jest.requireActual('../crash-reporter').createCrashReporter;
  return createCrashReporter(apiKey);
}

function loadEnabledReporter() {
  const reporter = loadReporter()!;
  reporter.setEnabled(true);
  return reporter;
}

function throwUnhandled(error: unknown) {
  ErrorUtils.getGlobalHandler()(error, false);
}

function getSentEvents() {
  return mockPayloads.flatMap((payload) => JSON.parse(payload).events);
}

beforeEach(() => {
  mockPayloads.length = 0;
  let globalHandler = () => {};
  Object.assign(ErrorUtils, {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler: () => void) => (globalHandler = handler),
  });
  jest.spyOn(console, 'debug').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

test('there is no reporter without a key', () => {
  expect(loadReporter('')).toBeUndefined();
});

test('Bugsnag does not start while the setting is off', () => {
  const reporter = loadReporter()!;

  reporter.setEnabled(false);
  reporter.reportError(new Error('Sync failed'), 'sync');

  expect(jest.requireActual('@bugsnag/expo').isStarted()).toBe(false);
});

test('starting sends no session', () => {
  loadEnabledReporter();

  expect(mockPayloads).toEqual([]);
});

test('a handled error is sent with its source and code', () => {
  const error = Object.assign(new Error('Unavailable'), { code: 'service_unavailable' });

  loadEnabledReporter().reportError(error, 'sync');

  expect(getSentEvents()).toMatchObject([
    { context: 'sync', unhandled: false, exceptions: [{ errorMessage: 'service_unavailable' }] },
  ]);
});

test('an unhandled error is sent with its class', () => {
  loadEnabledReporter();

  throwUnhandled(new TypeError('Bad value'));

  expect(getSentEvents()).toMatchObject([
    { unhandled: true, exceptions: [{ errorClass: 'TypeError' }] },
  ]);
});

test('nothing is sent after the setting is turned off', () => {
  const reporter = loadEnabledReporter();

  reporter.setEnabled(false);
  throwUnhandled(new Error('Bad value'));

  expect(mockPayloads).toEqual([]);
});

test.each([
  ['a message', new SyntaxError(`Unexpected token in "${ADDRESS}"`)],
  ['a cause', new Error('Save failed', { cause: new Error(ADDRESS) })],
  ['a cause that is not an Error', new Error('Save failed', { cause: { address: ADDRESS } })],
  ['a code', Object.assign(new Error('Save failed'), { code: ADDRESS })],
  ['a thrown object', { address: ADDRESS }],
  ['a thrown string', ADDRESS],
])('an address in %s is never sent', (_name, error) => {
  const reporter = loadEnabledReporter();

  reporter.reportError(error, 'sync');
  throwUnhandled(error);

  expect(mockPayloads.join()).not.toContain(ADDRESS);
});

test('console output and earlier errors leave no breadcrumb', () => {
  const reporter = loadEnabledReporter();

  console.warn(ADDRESS);
  reporter.reportError(new Error('First'), 'sync');
  reporter.reportError(new Error('Second'), 'sync');

  expect(getSentEvents()[1].breadcrumbs).toEqual([]);
});
