import type { IconName } from '@/src/components/ui/icon-name';
import { NEWER_VERSION_MESSAGE, RETRY_MESSAGE } from '@/src/format/error-messages';
import type { FailureCause } from '@/src/sessions/failure-cause';

interface FailureMessage {
  icon: IconName;
  title: string;
  message: string;
}

const GENERIC_MESSAGE: FailureMessage = {
  icon: 'alert-circle',
  title: "Couldn't analyse this video",
  message: `Something unexpected stopped us. ${RETRY_MESSAGE}`,
};

export const FAILURE_MESSAGES: Record<FailureCause, FailureMessage> = {
  'no-person': {
    icon: 'body',
    title: "Couldn't find a person in this video",
    message: 'Film from the side in good light, with your whole body in frame.',
  },
  'too-short': {
    icon: 'timer',
    title: 'This video is shorter than 1 second',
    message: 'Choose a clip that shows at least one whole swing, from backswing to finish.',
  },
  'too-long': {
    icon: 'cut',
    title: 'This video is longer than 5 minutes',
    message: 'Trim it to a few good strokes in your photos app, then import it again.',
  },
  'storage-full': {
    icon: 'file-tray-full',
    title: 'Your phone is out of storage',
    message: 'Free up some space, then try again.',
  },
  'video-not-downloaded': {
    icon: 'cloud-offline',
    title: "This video isn't on your phone yet",
    message: 'Go online and open it in your photos app to download it, then import it again.',
  },
  'video-unreadable': {
    icon: 'document',
    title: "Couldn't read this video",
    message: 'The file may be damaged or incomplete. Check that it plays in your photos app.',
  },
  'video-truncated': {
    icon: 'film',
    title: 'This video ends too early',
    message:
      "The picture stops before the end, so the file may be incomplete. We can still analyse what's there.",
  },
  'video-track-missing': {
    icon: 'videocam-off',
    title: 'This file has no picture',
    message: 'It may be sound only. Choose a video of your strokes.',
  },
  'video-unsupported': {
    icon: 'film',
    title: "This phone can't play this video's format",
    message: 'Save a copy as a standard MP4 with HDR turned off, then import that copy.',
  },
  'decoder-failed': {
    icon: 'film',
    title: 'This video stopped playing partway through',
    message: 'Close other video apps and try again. If it stops again, the file may be damaged.',
  },
  'pose-failed': {
    icon: 'scan',
    title: 'Body tracking stopped working',
    message: 'Your video is fine. Close other apps, then try again.',
  },
  'newer-format': {
    icon: 'arrow-up-circle',
    title: 'Update CourtCoil to analyse this',
    message: NEWER_VERSION_MESSAGE,
  },
  'export-failed': GENERIC_MESSAGE,
  cancelled: GENERIC_MESSAGE,
  unknown: GENERIC_MESSAGE,
};

const KEPT_RECORDING_TEXT = "We've kept your recording. If it isn't on Home, restart CourtCoil.";

/** Replaces the advice that applies only to a clip from the photo library. */
export function getRejectedRecordingMessage(cause: FailureCause): FailureMessage {
  switch (cause) {
    case 'too-short':
      return { ...FAILURE_MESSAGES[cause], message: 'Record at least one whole swing before you stop.' };
    case 'storage-full':
      return {
        ...FAILURE_MESSAGES[cause],
        message: `Free up some space first. ${KEPT_RECORDING_TEXT}`,
      };
    default:
      return { ...GENERIC_MESSAGE, message: KEPT_RECORDING_TEXT };
  }
}
