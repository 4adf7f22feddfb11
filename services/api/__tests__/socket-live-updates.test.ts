import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { advanceTime, flushPromises, installFakeTimers } from '@/test/data-layer/timers';

import { createSocketLiveUpdates } from '../socket-live-updates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
installFakeTimers();

function connectSocket(apiUrl = 'https://example.com') {
  const emitter = new EventEmitter();
  const socket = {
    active: true,
    on: emitter.on.bind(emitter),
    off: () => emitter.removeAllListeners(),
    connect: jest.fn(),
    disconnect: jest.fn(() => emitter.emit('disconnect')),
  };
  const ioMock = (io as jest.Mock).mockClear().mockReturnValue(socket);
  const handlers = {
    getToken: jest.fn(async () => 'first'),
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onEvent: jest.fn(),
  };
  const close = createSocketLiveUpdates(apiUrl).connect(handlers);
  const [url, options] = ioMock.mock.calls[0];
  return { emitter, socket, handlers, close, url, options };
}

test.each([
  ['https://example.com', '/socket.io'],
  ['https://example.com/api/', '/api/socket.io'],
])('apiUrl %s connects at path %s', (apiUrl, path) => {
  expect(connectSocket(apiUrl)).toMatchObject({ url: 'https://example.com', options: { path } });
});

test('each connection attempt sends the current token', async () => {
  const { handlers, options } = connectSocket();
  const sendAuth = jest.fn();
  handlers.getToken.mockResolvedValue('refreshed');

  options.auth(sendAuth);
  await flushPromises();

  expect(sendAuth).toHaveBeenCalledWith({ token: 'refreshed' });
});

test('a server event is passed on by name', () => {
  const { emitter, handlers } = connectSocket();

  emitter.emit('sends.changed');

  expect(handlers.onEvent).toHaveBeenCalledWith('sends.changed');
});

test.each([
  { active: false, expectedCount: 1 },
  { active: true, expectedCount: 0 },
])('a failure is retried here only if Socket.IO has given up: %j', async (testCase) => {
  const { emitter, socket } = connectSocket();
  socket.active = testCase.active;

  emitter.emit('connect_error');
  await advanceTime(30_000);

  expect(socket.connect).toHaveBeenCalledTimes(testCase.expectedCount);
});

test('closing cancels the retry and calls no handler', () => {
  const { emitter, socket, handlers, close } = connectSocket();
  socket.active = false;
  emitter.emit('connect_error');

  close();

  expect(jest.getTimerCount()).toBe(0);
  expect(handlers.onDisconnect).not.toHaveBeenCalled();
});
