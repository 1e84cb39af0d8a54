// What a phone's runtime has and Node lacks, over real sockets and files. `fetch` is Node's own.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import WebSocket from 'ws';

/** React Native's form data takes a file by its address. */
class PhoneFormData extends FormData {
  override append(field: string, value: unknown) {
    const { uri, name, type } = value as { uri: string; name: string; type: string };
    super.append(field, new Blob([readFileSync(fileURLToPath(uri))], { type }), name);
  }
}

class UploadRequest {
  status = 0;
  response: unknown;
  upload = {};
  onload?: () => void;
  onerror?: () => void;
  private target = { method: '', url: '' };
  private headers: Record<string, string> = {};

  open(method: string, url: string) {
    this.target = { method, url };
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  send(body: FormData) {
    fetch(this.target.url, { method: this.target.method, headers: this.headers, body }).then(
      async (response) => {
        this.status = response.status;
        this.response = await response.json();
        this.onload?.();
      },
      () => this.onerror?.(),
    );
  }
}

class DataUriReader {
  result?: string;
  onload?: () => void;

  readAsDataURL(blob: Blob) {
    void blob.arrayBuffer().then((bytes) => {
      this.result = `data:${blob.type};base64,${Buffer.from(bytes).toString('base64')}`;
      this.onload?.();
    });
  }
}

/** Every socket that the app has opened. */
export const sockets: WebSocket[] = [];

class PhoneSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    sockets.push(this);
    // A phone reports a failure only by closing.
    this.on('error', () => undefined);
  }
}

export const radio = { on: true };
const { fetch: overTheAir } = globalThis;

Object.assign(globalThis, {
  fetch: (...request: Parameters<typeof fetch>) =>
    radio.on ? overTheAir(...request) : Promise.reject(new TypeError('Network request failed')),
  WebSocket: PhoneSocket,
  FormData: PhoneFormData,
  XMLHttpRequest: UploadRequest,
  FileReader: DataUriReader,
});
