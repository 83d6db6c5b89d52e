import { request } from 'node:http';
import { runInThisContext } from 'node:vm';

/** In a test's own context, Expo has replaced `fetch` with one that needs a native module. */
const nodeFetch = runInThisContext('fetch');

/** The part of XMLHttpRequest that react-native-sse uses. */
const createStreamRequestClass = (serverUrl: string) =>
  class StreamRequest {
    static LOADING = 3;
    static DONE = 4;

    status = 0;
    responseText = '';

    open(method, path) {
      this.request = request(serverUrl + path, { method }, (response) => {
        this.status = response.statusCode;
        response.setEncoding('utf8');
        response.on('data', (text) => this.appendResponse(text, StreamRequest.LOADING));
        response.on('end', () => this.appendResponse('', StreamRequest.DONE));
      });
      this.request.on('error', () => this.onerror());
    }

    setRequestHeader(name, value) {
      this.request.setHeader(name, value);
    }

    send() {
      this.request.end();
    }

    abort() {
      this.request.destroy();
    }

    appendResponse(text, readyState) {
      this.responseText += text;
      this.readyState = readyState;
      this.onreadystatechange();
    }
  };

/** Replaces the device's network stack with Node's, and records the requests that use `fetch`. */
export const installNodeNetwork = (serverUrl: string) => {
  const traffic = { pendingCount: 0, failedRequests: [] };

  globalThis.XMLHttpRequest = createStreamRequestClass(serverUrl);
  globalThis.fetch = async (url, options) => {
    traffic.pendingCount += 1;
    try {
      const response = await nodeFetch(new URL(url, serverUrl).href, options);
      if (!response.ok) traffic.failedRequests.push(`${response.status} ${options.method} ${url}`);
      await response.clone().arrayBuffer();
      return response;
    } finally {
      traffic.pendingCount -= 1;
    }
  };
  return traffic;
};
