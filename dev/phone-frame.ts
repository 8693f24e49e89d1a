import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';

const PHONE_SIZE = { width: 390, height: 844 };

/** Returns false for a phone's viewport in either orientation, and therefore inside the frame. */
export function isDesktopViewport(): boolean {
  return matchMedia('(min-width: 500px) and (min-height: 500px)').matches;
}

/** Loads the current URL in a phone-sized iframe, whose viewport also bounds modals and `useWindowDimensions`. */
export function renderPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'CourtCoil';
  frame.src = location.href;
  Object.assign(frame.style, {
    width: `${PHONE_SIZE.width}px`,
    height: `min(${PHONE_SIZE.height}px, 100vh - ${2 * spacing.lg}px)`,
    border: `1px solid ${colors.outlineStrong}`,
    borderRadius: `${radii.card}px`,
  });
  frame.addEventListener('load', () => {
    if (frame.contentWindow) mirrorLocation(frame.contentWindow);
    frame.focus();
  });

  Object.assign(document.body.style, {
    display: 'grid',
    placeItems: 'center',
    backgroundColor: colors.background,
  });
  document.body.replaceChildren(frame);
}

/** Copies the URL of `frameWindow` to the address bar, so that a reload opens the same route. */
function mirrorLocation(frameWindow: Window): void {
  frameWindow.navigation.addEventListener('currententrychange', () =>
    history.replaceState(null, '', frameWindow.location.href),
  );
}
