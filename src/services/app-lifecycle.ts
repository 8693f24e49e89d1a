/** iOS is `inactive` before every `background`, and also under a system overlay such as the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
