import type { IconName } from '@/src/components/ui/icon-name';
import { formatByteCount } from '@/src/format/byte-count';
import { VIDEO_SPEED_NEEDED_LABEL } from '@/src/format/video-speed';
import type { ExportFailureCause } from '@/src/sessions/export-failure';
import { estimateRequiredByteCount } from '@/src/sessions/export-size';
import type { Session } from '@/src/storage/session-schema';

interface FailureDescription {
  icon: IconName;
  title: string;
  message: string;
  isRetryable: boolean;
}

export function describeExportFailure(cause: ExportFailureCause, session: Session): FailureDescription {
  const requiredSizeText = formatByteCount(estimateRequiredByteCount(session));
  const descriptions: Record<ExportFailureCause, FailureDescription> = {
    'permission-denied': {
      icon: 'images',
      title: "CourtCoil can't save to Photos",
      message:
        'The export was cancelled. Allow CourtCoil to add to Photos in Settings, then try again. It never looks at your other photos.',
      isRetryable: true,
    },
    'storage-full': {
      icon: 'file-tray-full',
      title: 'Not enough storage for this video',
      message: `Exporting it needs about ${requiredSizeText} free. Clear some space on your phone, then try again.`,
      isRetryable: true,
    },
    interrupted: {
      icon: 'pause-circle',
      title: 'The export was interrupted',
      message:
        'Your phone stopped it while CourtCoil was in the background. Try again and keep the app open.',
      isRetryable: true,
    },
    'video-speed-needed': {
      icon: 'speedometer',
      title: VIDEO_SPEED_NEEDED_LABEL,
      message: 'This looks like slow motion. Tell us its speed first, so the video shows the right scores.',
      isRetryable: false,
    },
    'video-missing': {
      icon: 'videocam-off',
      title: "This session's video is missing",
      message: 'Your scores are safe. If you still have the clip, import it again to export it.',
      isRetryable: false,
    },
    'video-unreadable': {
      icon: 'document',
      title: "This session's video is damaged",
      message: 'Your scores are safe. If you still have the clip, import it again to export it.',
      isRetryable: false,
    },
    'video-unsupported': {
      icon: 'film',
      title: "This phone can't export this format",
      message: 'Film with HDR turned off, or import a copy saved as a standard MP4.',
      isRetryable: false,
    },
    corrupt: {
      icon: 'body',
      title: "This session's results are damaged",
      message: 'The skeleton is drawn from them. Analyse the video again to rebuild them, then export it.',
      isRetryable: false,
    },
    'newer-format': {
      icon: 'arrow-up-circle',
      title: 'Update CourtCoil to export this',
      message: 'A newer version of the app saved this session.',
      isRetryable: false,
    },
    unknown: {
      icon: 'alert-circle',
      title: "Couldn't export this video",
      message: 'Nothing was saved to Photos. Close other video apps, then try again.',
      isRetryable: true,
    },
  };
  return descriptions[cause];
}
