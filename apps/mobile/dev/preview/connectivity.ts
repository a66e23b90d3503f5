// A browser cannot take one frame offline, so this module wraps the frame's network APIs. Import it
// before Socket.IO, which keeps the WebSocket class that it finds when it loads.

const openSockets = new Set<WebSocket>();
let isOnline = true;

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    const isViteSocket = new URL(url).host === location.host;
    if (isViteSocket) return;
    openSockets.add(this);
    this.addEventListener('close', () => openSockets.delete(this));
    if (!isOnline) this.close();
  }
};

window.XMLHttpRequest = class extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null): void {
    if (isOnline) super.send(body);
    else queueMicrotask(() => this.dispatchEvent(new ProgressEvent('error')));
  }
};

const fetchOnline = window.fetch.bind(window);
window.fetch = (input, options) =>
  isOnline ? fetchOnline(input, options) : Promise.reject(new TypeError('Failed to fetch'));

export function setOnline(value: boolean): void {
  isOnline = value;
  if (isOnline) return;
  for (const socket of openSockets) socket.close();
}
