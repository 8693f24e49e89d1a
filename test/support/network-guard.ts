import { DownloadTask, File, UploadTask } from 'expo-file-system';
import { Image as ExpoImage } from 'expo-image';
import { Image, NativeModules } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

// Makes the module's export replaceable.
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

/** Each JavaScript entry point to the network, as the object that owns it and its property name. */
export const NETWORK_APIS = Object.entries({
  globalThis: [globalThis, 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
  'expo/fetch': [jest.requireMock('expo/fetch'), 'fetch'],
  Networking: [NativeModules.Networking, 'sendRequest'],
  WebSocketModule: [NativeModules.WebSocketModule, 'connect'],
  File: [File, 'downloadFileAsync'],
  DownloadTask: [DownloadTask.prototype, 'downloadAsync', 'resumeAsync'],
  UploadTask: [UploadTask.prototype, 'uploadAsync'],
  Image: [Image, 'prefetch'],
  ExpoImage: [ExpoImage, 'prefetch'],
}).flatMap(([ownerName, [owner, ...properties]]) =>
  properties.map((property) => ({ name: `${ownerName}.${property}`, owner, property })),
);

const REMOTE_URI_PATTERN = /"https?:\/\//;

/**
 * Replaces every network API with a mock that throws, for the rest of the test file. The returned function throws
 * if one was called, so it also detects a caller that caught the error.
 */
export function installNetworkGuard() {
  const calledApiNames: string[] = [];
  for (const { name, owner, property } of NETWORK_APIS) {
    const value = jest.fn(() => {
      calledApiNames.push(name);
      throw new TypeError(`Network request failed: ${name} is blocked`);
    });
    Object.defineProperty(owner, property, { value, configurable: true, writable: true });
  }
  return function assertNoNetworkCall() {
    if (calledApiNames.length > 0)
      throw new Error(`Expected no network call, got ${calledApiNames.join(', ')}`);
  };
}

/** Throws if an element under `root` has a remote `source`, which native code loads without a JavaScript call. */
export function assertNoRemoteSource(root: ReactTestInstance) {
  for (const { props } of root.findAll((node) => Boolean(node.props.source))) {
    const source = JSON.stringify(props.source);
    if (REMOTE_URI_PATTERN.test(source)) throw new Error(`Expected a local source, got source=${source}`);
  }
}
