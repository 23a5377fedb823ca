import ReconnectingWebSocket from 'partysocket/ws';
import '../../../src/services/native/messageEventPolyfill';

it('lets partysocket deliver the data of a message', async () => {
  const connection = Object.assign(new EventTarget(), {close: jest.fn()});
  const socket = new ReconnectingWebSocket(
    'ws://api.coolside.test/events',
    [],
    {WebSocket: jest.fn(() => connection)},
  );
  const listener = jest.fn();
  socket.addEventListener('message', event => listener(event.data));
  await jest.advanceTimersToNextTimerAsync();

  connection.dispatchEvent(
    Object.assign(new Event('message'), {data: '{"type":"ready"}'}),
  );

  expect(listener).toHaveBeenCalledWith('{"type":"ready"}');
});
