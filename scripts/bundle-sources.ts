const PHONE_ENTRY_SOURCE = '/index.tsx';
const DEVELOPMENT_DIRECTORY_PATTERN = /^\/(dev|test|e2e|scripts)\//;
const TEST_FILE_PATTERN = /\.test\.tsx?$/;
const PREVIEW_PACKAGE_PATTERN =
  /\/node_modules\/(@mediapipe\/pose|canvaskit-wasm|idb-keyval|mediabunny|react-native-web)\//;

function isDevelopmentSource(source: string): boolean {
  return [DEVELOPMENT_DIRECTORY_PATTERN, TEST_FILE_PATTERN, PREVIEW_PACKAGE_PATTERN].some((pattern) =>
    pattern.test(source),
  );
}

/** Returns one message per violation. `sources` are source map paths, where `/` is the project root. */
export function findBundleViolations(sources: readonly string[]): string[] {
  // Without this check, a change in Metro's path format would make every pattern miss and the bundle pass.
  if (!sources.includes(PHONE_ENTRY_SOURCE)) return [`Missing entry point: ${PHONE_ENTRY_SOURCE}`];
  return sources.filter(isDevelopmentSource).map((source) => `Development code: ${source}`);
}
