/** Replaces the global `WebSocket` in tests, which play the server's part through the handlers. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: string[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static installGlobally(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
