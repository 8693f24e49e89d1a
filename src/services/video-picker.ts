export interface PickedVideo {
  /** A temporary copy. The caller moves or deletes it. */
  uri: string;
  /** Untrusted text, used only to recognise the container format. */
  fileName: string;
}

export interface VideoPicker {
  /** Opens the system picker, limited to videos. Resolves to null when the player dismisses it. */
  pickVideo(): Promise<PickedVideo | null>;
}
