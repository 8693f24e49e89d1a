import type { ReactElement } from 'react';

import { fetchSampleClip } from '@/dev/media/sample-clip';
import { registerBlob } from '@/dev/storage/blob-registry';
import type { Camera, CameraPreviewProps } from '@/src/services/camera';
import { createFakeCamera } from '@/test/fakes/fake-camera';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

const fakeCamera = createFakeCamera(async () => registerBlob(await fetchSampleClip()));

// The `camera` query parameter selects a failure at page load, as in `/record?camera=no-full-body`.
const failure = new URLSearchParams(location.search).get('camera');
if (failure === 'camera-denied' || failure === 'microphone-denied') fakeCamera.permission = failure;
if (failure === 'no-full-body') fakeCamera.fullBodyCheck = failure;
if (failure === 'unavailable') fakeCamera.isAvailable = false;

function SampleClipPreview(props: CameraPreviewProps): ReactElement {
  return (
    <>
      <video src="/static/sample/sample-clip.mp4" autoPlay loop muted playsInline style={VIDEO_STYLE} />
      <fakeCamera.Preview {...props} />
    </>
  );
}

/** The preview plays the sample clip, and every recording is the whole sample clip. */
export const camera: Camera = { ...fakeCamera, Preview: SampleClipPreview };
