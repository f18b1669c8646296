import { connectLiveSocket } from '@/domains/live/socket';
import { FakeWebSocket } from '@testing/FakeWebSocket';

const ABNORMAL_CLOSE_CODE = 1006;
const SESSION_ENDED_CLOSE_CODE = 4401;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function connectSocket() {
  const onSessionEnded = jest.fn();
  const disconnect = connectLiveSocket({
    apiUrl: 'https://shirube.test',
    sessionToken: 'secret',
    onChange: jest.fn(),
    onSessionEnded,
  });
  return { socket: FakeWebSocket.instances[0], onSessionEnded, disconnect };
}

test('the token is sent in the first message and not in the URL', () => {
  const { socket } = connectSocket();

  socket.onopen();

  expect(socket.url).toBe('wss://shirube.test/live');
  expect(socket.send).toHaveBeenCalledWith('{"sessionToken":"secret"}');
});

test('a lost connection is reopened', () => {
  const { socket } = connectSocket();

  socket.onclose({ code: ABNORMAL_CLOSE_CODE });
  jest.advanceTimersByTime(2000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('an ended session is reported', () => {
  const { socket, onSessionEnded } = connectSocket();

  socket.onclose({ code: SESSION_ENDED_CLOSE_CODE });

  expect(onSessionEnded).toHaveBeenCalled();
});

test('an ended session is not reconnected', () => {
  const { socket } = connectSocket();

  socket.onclose({ code: SESSION_ENDED_CLOSE_CODE });
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('a socket that opens after the disconnection is closed without the token', () => {
  const { socket, disconnect } = connectSocket();
  disconnect();
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalled();
  expect(socket.send).not.toHaveBeenCalled();
});
