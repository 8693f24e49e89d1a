/** Resolves in a later macrotask, so that pending touch events and renders run first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
