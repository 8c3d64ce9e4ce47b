// React Native's own XMLHttpRequest, FormData and WebSocket run as they are. This is their native half.
import { File } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type { MemoryServer } from './memoryServer';

const { Networking, WebSocketModule } = NativeModules;
const emitSoon = (event: string, data: unknown) =>
  setImmediate(() => DeviceEventEmitter.emit(event, data));

// Android's bridge carries headers as pairs.
const headersOf = (given) => (Array.isArray(given) ? Object.fromEntries(given) : given);

function uploadIn([part], contentType = 'multipart/form-data') {
  // Android refuses a form under any other type, and a server sees no file in a part with no name.
  expect(contentType).toBe('multipart/form-data');
  expect(headersOf(part.headers)).toEqual({
    'content-disposition': expect.stringMatching(/name="file"; filename=".+"/),
    'content-type': expect.stringMatching(/^image\//),
  });
  return new File(part.uri).bytesSync();
}

let requests = 0;

export function connectTo(server: MemoryServer) {
  function request(method: string, url: string, id: number, givenHeaders, data) {
    if (!server.reachable) return emitSoon('didCompleteNetworkResponse', [id, 'No network']);
    const headers = headersOf(givenHeaders);
    const [status, body] = server.answer({
      method,
      url,
      authorization: headers.authorization,
      json: data.string && JSON.parse(data.string),
      file: data.formData && uploadIn(data.formData, headers['content-type']),
    });
    emitSoon('didReceiveNetworkResponse', [
      id,
      status,
      { 'content-type': 'application/json' },
      url,
    ]);
    emitSoon('didReceiveNetworkData', [id, JSON.stringify(body)]);
    emitSoon('didCompleteNetworkResponse', [id, null]);
  }

  Networking.sendRequest.mockImplementation(
    Platform.OS === 'android'
      ? request
      : ({ method, url, headers, data }, takeId) => {
          takeId(++requests);
          request(method, url, requests, headers, data);
        },
  );

  WebSocketModule.connect.mockImplementation((url, _protocols, _options, id) => {
    const opens = server.reachable && /^wss:.*\/live$/.test(url);
    emitSoon(opens ? 'websocketOpen' : 'websocketFailed', { id });
  });
  WebSocketModule.send.mockImplementation((greeting, id) =>
    server.greet(JSON.parse(greeting), (message) =>
      emitSoon('websocketMessage', { id, type: 'text', data: JSON.stringify(message) }),
    ),
  );
}
