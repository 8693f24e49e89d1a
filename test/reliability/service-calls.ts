import type { FakeServices } from '@/test/fakes/fake-services';

type Method = (...parameters: unknown[]) => unknown;

/** Calls `onCall`, with an index from 0, at the start of each service call of an analysis or an export. */
function observeServiceCalls(services: FakeServices, onCall: (callIndex: number, name: string) => void) {
  let callCount = 0;

  function observeMethods(service: object) {
    for (const [name, method] of Object.entries(service)) {
      if (typeof method !== 'function') continue;
      (service as Record<string, Method>)[name] = (...parameters) => {
        onCall(callCount++, name);
        return method(...parameters);
      };
    }
  }

  const { openFrameReader } = services.frameSource;
  services.frameSource.openFrameReader = async (videoUri, options) => {
    const reader = await openFrameReader(videoUri, options);
    observeMethods(reader);
    return reader;
  };
  [
    services.fileStorage,
    services.frameSource,
    services.keyValueStorage,
    services.overlayRenderer,
    services.photoLibrary,
    services.poseEstimator,
    services.thumbnailGenerator,
    services.videoPicker,
  ].forEach(observeMethods);
}

/** Runs `action` while the service call with `callIndex` is pending, as a touch event would. */
export function runDuringServiceCall(services: FakeServices, callIndex: number, action: () => unknown) {
  observeServiceCalls(services, (currentIndex) => {
    if (currentIndex === callIndex) void Promise.resolve().then(action);
  });
}

/** Returns an array that receives the method name of each later service call. */
export function recordServiceCalls(services: FakeServices): string[] {
  const callNames: string[] = [];
  observeServiceCalls(services, (_callIndex, name) => callNames.push(name));
  return callNames;
}
