/** Add-only access to Photos. The app has no way to list or read the library. */
export interface PhotoLibrary {
  /** Resolves to whether the app may add to the library. */
  requestAddPermission(): Promise<boolean>;
  /** Copies the video into the library. Rejects with the `storage-full` `ServiceError` when the device is full. */
  saveVideo(videoUri: string): Promise<void>;
}
