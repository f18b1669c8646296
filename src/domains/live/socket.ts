/** The server's change signals. They carry no data, so the app works the same without them. */

/** Each topic is the first segment of the query keys that it refreshes. */
const ALL_TOPICS = ['events', 'reservations', 'notifications', 'flags'];
const SESSION_ENDED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

type ServerMessage = { type: 'ready' } | { type: 'changed'; topics: string[] };

interface LiveOptions {
  apiUrl: string;
  sessionToken: string;
  onChange(topics: string[]): void;
  onSessionEnded(): void;
}

/** Keeps a socket open, reconnecting with backoff. Returns the function that closes it. */
export function connectLiveSocket(options: LiveOptions): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function handleMessage({ data }: MessageEvent<string>): void {
    const message = JSON.parse(data) as ServerMessage;
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    // Anything may have changed before the socket was ready.
    options.onChange(message.type === 'ready' ? ALL_TOPICS : message.topics);
  }

  function handleClose({ code }: CloseEvent): void {
    if (code === SESSION_ENDED_CLOSE_CODE) return options.onSessionEnded();
    // The jitter spreads the reconnections of a whole campus after a server restart.
    reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (1 + Math.random()));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket(): void {
    socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ sessionToken: options.sessionToken }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    // Android ignores a close during the handshake.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
