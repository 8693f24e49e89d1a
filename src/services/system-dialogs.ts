export interface DialogText {
  title: string;
  message: string;
}

export interface ConfirmationRequest extends DialogText {
  /** Label of the destructive button. */
  confirmLabel: string;
  cancelLabel: string;
}

export interface SystemDialogs {
  /** Resolves to true when the player presses the destructive button. */
  confirmDestructiveAction(request: ConfirmationRequest): Promise<boolean>;
  showMessage(text: DialogText): void;
  /** Opens this app's page in the system's Settings. */
  openAppSettings(): Promise<void>;
}
