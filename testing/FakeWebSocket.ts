/** Never connects by itself; a test drives it through the handlers that the app has set. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  send = jest.fn();
  close = jest.fn();
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }
}
