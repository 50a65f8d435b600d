class MockWebSocket {
  isClosed = false;
  onclose = null;
  onmessage = null;
  onopen = null;
  protocols: string[] = [];
  readonly sentEvents: unknown[] = [];

  /** Simulates a successful handshake and the response to the first ping. */
  accept() {
    this.onopen?.();
    this.receiveEvent({ type: "pong" });
  }

  receiveEvent(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  send(data: string) {
    this.sentEvents.push(JSON.parse(data));
  }

  close(code = 1006, reason = "") {
    this.isClosed = true;
    this.onclose?.({ code, reason });
  }
}

/** Replaces WebSocket, and returns the list to which the created sockets are appended. */
export function mockWebSocket(onCreate?: (socket: MockWebSocket) => void) {
  const sockets: MockWebSocket[] = [];
  globalThis.WebSocket = class extends MockWebSocket {
    constructor(_url: string, protocols: string[]) {
      super();
      this.protocols = protocols;
      sockets.push(this);
      onCreate?.(this);
    }
  };
  return sockets;
}
