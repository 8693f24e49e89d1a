/** The app is locked to portrait at launch. */
export interface ScreenOrientation {
  allowRotation(): Promise<void>;
  lockCurrentOrientation(): Promise<void>;
  lockPortrait(): Promise<void>;
}
