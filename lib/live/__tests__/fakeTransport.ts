import { HEARTBEAT_EVENT } from '@hourkin/domain/changes';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** The part of XMLHttpRequest that react-native-sse uses, with methods that act as the server. */
class FakeStreamRequest {
  static LOADING = 3;
  static DONE = 4;
  static sentRequests = [];

  status = 0;
  responseText = '';
  isClosed = false;
  open = jest.fn();
  setRequestHeader = jest.fn();

  send() {
    FakeStreamRequest.sentRequests.push(this);
  }

  abort() {
    this.isClosed = true;
  }

  writeResponse(status, text, readyState = FakeStreamRequest.LOADING) {
    Object.assign(this, { status, readyState, responseText: this.responseText + text });
    this.onreadystatechange();
  }

  endResponse(status) {
    this.isClosed = true;
    this.writeResponse(status, '', FakeStreamRequest.DONE);
  }

  sendHeartbeat() {
    this.writeResponse(200, `event:${HEARTBEAT_EVENT}\ndata:{}\n\n`);
  }

  sendChange(kind) {
    this.writeResponse(200, `data:${JSON.stringify({ kind, id: 'subject-id' })}\n\n`);
  }
}

/** Fakes the stream's XMLHttpRequest, `fetch` and the app's state. `getBody` answers each fetch. */
export const installFakeTransport = (getBody) => {
  FakeStreamRequest.sentRequests = [];
  globalThis.XMLHttpRequest = FakeStreamRequest;
  globalThis.fetch = jest.fn(async (url) => {
    const text = JSON.stringify(getBody(url));
    return { ok: true, status: 200, text: async () => text };
  });

  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  return {
    streams: FakeStreamRequest.sentRequests,
    setAppState: (state) => appStateListeners.forEach((listener) => listener(state)),
  };
};

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
