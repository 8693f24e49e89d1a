import { findAutolinkingViolations } from './autolinking';

const APPLE_PACKAGE = { packageName: 'stroke-media', modules: [{ class: 'ClipModule' }] };
const ANDROID_PACKAGE = {
  packageName: 'stroke-media',
  projects: [{ modules: [{ classifier: 'expo.clip.ClipModule' }] }],
};
const SWIFT_SOURCE = {
  filePath: 'ClipModule.swift',
  language: 'swift',
  text: 'public final class ClipModule: Module {}\n',
} as const;
const KOTLIN_SOURCE = {
  filePath: 'ClipModule.kt',
  language: 'kotlin',
  text: 'package expo.clip\n\nclass ClipModule : Module()\n',
} as const;

test('accepts a linked Swift class that exists', () => {
  expect(findAutolinkingViolations([APPLE_PACKAGE], [SWIFT_SOURCE])).toEqual([]);
});

test('accepts a linked Kotlin class that exists', () => {
  expect(findAutolinkingViolations([ANDROID_PACKAGE], [KOTLIN_SOURCE])).toEqual([]);
});

test('reports a module that autolinking does not resolve', () => {
  const otherPackage = { ...APPLE_PACKAGE, packageName: 'expo-video' };

  expect(findAutolinkingViolations([otherPackage], [SWIFT_SOURCE])).toEqual([
    'Autolinking resolves no module class for stroke-media',
  ]);
});

test.each([
  ['has another name', 'public final class OtherModule: Module {}\n'],
  ['is not public', 'final class ClipModule: Module {}\n'],
])('reports a Swift class that %s', (_fault, text) => {
  expect(findAutolinkingViolations([APPLE_PACKAGE], [{ ...SWIFT_SOURCE, text }])).toEqual([
    'No source declares the public Module subclass ClipModule',
  ]);
});

test('reports a Kotlin class in another package', () => {
  const text = KOTLIN_SOURCE.text.replace('expo.clip', 'expo.other');

  expect(findAutolinkingViolations([ANDROID_PACKAGE], [{ ...KOTLIN_SOURCE, text }])).toEqual([
    'No source declares the public Module subclass expo.clip.ClipModule',
  ]);
});
