import { findMedia3Violations } from './media3-version';

const EXPO_VIDEO_BUILD_SCRIPT = `
  def androidxMedia3Version = "1.9.0"
  implementation "androidx.media3:media3-exoplayer:\${androidxMedia3Version}"
`;

test.each([
  ['a literal', `implementation 'androidx.media3:media3-effect:1.9.0'`],
  [
    'a variable',
    `def media3Version = '1.9.0'\nimplementation "androidx.media3:media3-effect:$media3Version"`,
  ],
])("accepts expo-video's version as %s", (_form, buildScript) => {
  expect(findMedia3Violations(buildScript, EXPO_VIDEO_BUILD_SCRIPT)).toEqual([]);
});

test('reports one artifact at another version', () => {
  const buildScript = `
    implementation 'androidx.media3:media3-common:1.9.0'
    implementation 'androidx.media3:media3-effect:1.9.1'
  `;

  expect(findMedia3Violations(buildScript, EXPO_VIDEO_BUILD_SCRIPT)).toEqual([
    "Expected expo-video's Media3 version 1.9.0, got 1.9.1",
  ]);
});

test('reports a module without a Media3 dependency', () => {
  expect(findMedia3Violations('', EXPO_VIDEO_BUILD_SCRIPT)).toEqual([
    "No Media3 dependency in the module's build.gradle",
  ]);
});

test('reports expo-video without a Media3 dependency', () => {
  expect(findMedia3Violations(EXPO_VIDEO_BUILD_SCRIPT, '')).toEqual([
    "No Media3 dependency in expo-video's build.gradle",
  ]);
});
