import { connectLiveSocket } from '@/domains/live/socket';
import { FakeWebSocket } from '@testing/FakeWebSocket';

function connectSocket() {
  jest.useFakeTimers();
  const onSessionEnded = jest.fn();
  connectLiveSocket({
    apiUrl: 'https://shirube.test',
    sessionToken: 'secret',
    onChange: jest.fn(),
    onSessionEnded,
  });
  return { socket: FakeWebSocket.instances[0], onSessionEnded };
}

test('the token goes in the first message and not in the URL', () => {
  const { socket } = connectSocket();

  socket.onopen();

  expect(socket.url).toBe('wss://shirube.test/live');
  expect(socket.send).toHaveBeenCalledWith('{"sessionToken":"secret"}');
});

test('a lost connection is reopened', () => {
  const { socket } = connectSocket();

  socket.onclose({ code: 1006 });
  jest.advanceTimersByTime(2000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('an ended session is reported and not reconnected', () => {
  const { socket, onSessionEnded } = connectSocket();

  socket.onclose({ code: 4401 });
  jest.runAllTimers();

  expect(onSessionEnded).toHaveBeenCalled();
  expect(FakeWebSocket.instances).toHaveLength(1);
});
