import { findBundleViolations } from './bundle-sources';

const RELEASE_SOURCES = ['/index.tsx', '/app/_layout.tsx', '/src/AppRoot.tsx', '/node_modules/zod/index.js'];

test('accepts a bundle of release sources', () => {
  expect(findBundleViolations(RELEASE_SOURCES)).toEqual([]);
});

test("accepts a dependency's own dev directory", () => {
  expect(findBundleViolations([...RELEASE_SOURCES, '/node_modules/expo/dev/index.js'])).toEqual([]);
});

test.each([
  '/dev/DevApp.tsx',
  '/test/fakes/fake-overlay-renderer.ts',
  '/app/index.test.tsx',
  '/node_modules/react-native-web/dist/index.js',
])('rejects a bundle that contains %s', (source) => {
  expect(findBundleViolations([...RELEASE_SOURCES, source])).toEqual([`Development code: ${source}`]);
});

test('rejects paths that are not relative to the project root', () => {
  expect(findBundleViolations(['/project/index.tsx'])).toEqual(['Missing entry point: /index.tsx']);
});
