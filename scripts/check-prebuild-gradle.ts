import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const MODULE_BUILD_FILE = 'modules/stroke-media/android/build.gradle';

/** 1,000 sessions of 150 swings, at 1 KB a swing. */
const MIN_DATABASE_SIZE_MB = 150;

/** Returns the unquoted value of `name=value` in a properties file, or of `def name = 'value'` in a script. */
function readGradleValue(filePath: string, name: string): string {
  const assignments = readFileSync(filePath, 'utf8').matchAll(/^ *(?:def )?([\w.-]+) *= *['"]?([\w.-]+)/gm);
  const assignment = [...assignments].find(([, assignedName]) => assignedName === name);
  assert.ok(assignment, `${filePath} does not assign ${name}`);
  return assignment[2];
}

export function registerGradleChecks(androidDirectory: string): void {
  const propertiesPath = path.join(androidDirectory, 'gradle.properties');

  test("AsyncStorage's size limit covers 1,000 sessions of 150 swings", () => {
    const sizeMb = Number(readGradleValue(propertiesPath, 'AsyncStorage_db_size_in_MB'));

    assert.ok(sizeMb >= MIN_DATABASE_SIZE_MB, `Expected sizeMb >= ${MIN_DATABASE_SIZE_MB}, got ${sizeMb}`);
  });

  test('Android excludes the barcode scanner', () => {
    assert.equal(readGradleValue(propertiesPath, 'expo.camera.barcode-scanner-enabled'), 'false');
  });

  test('expo-camera builds from source, because its prebuilt artifact includes the barcode scanner', () => {
    const { expo } = JSON.parse(readFileSync('package.json', 'utf8'));

    assert.ok(expo.autolinking.android.buildFromSource.includes('expo-camera'));
  });

  test("the native module uses expo-camera's CameraX version", () => {
    assert.equal(
      readGradleValue(MODULE_BUILD_FILE, 'cameraXVersion'),
      readGradleValue('node_modules/expo-camera/android/build.gradle', 'camerax_version'),
    );
  });
}
