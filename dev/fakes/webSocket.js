/** Returns a WebSocket class whose real connections close while `network` is offline. */
export function createFakeWebSocket({ WebSocket, network }) {
  return class FakeWebSocket {
    static OPEN = WebSocket.OPEN;

    constructor(url) {
      if (!network.isOnline()) {
        Promise.resolve().then(() => this.onclose?.());
        return;
      }
      this.socket = Object.assign(new WebSocket(url), {
        onopen: (event) => this.onopen?.(event),
        onmessage: (event) => this.onmessage?.(event),
        onerror: (event) => this.onerror?.(event),
        onclose: () => this.close(),
      });
      this.unsubscribe = network.onConnectionLoss(() => this.close());
    }

    get readyState() {
      return this.socket?.readyState ?? WebSocket.CLOSED;
    }

    send(data) {
      this.socket.send(data);
    }

    close() {
      if (this.socket) {
        this.unsubscribe();
        Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null }).close();
        this.socket = null;
        this.onclose?.();
      }
    }
  };
}
