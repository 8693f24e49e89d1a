import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const APP_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];
/** expo-dev-client adds this key to find Metro. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

export function registerIosChecks(iosDirectory: string): void {
  const readText = (relativePath: string): string =>
    readFileSync(path.join(iosDirectory, relativePath), 'utf8');
  const infoPlist: Record<string, unknown> = plist.parse(readText('CourtCoil/Info.plist'));

  test('iOS requests only the camera, the microphone and add-only photo access', () => {
    const usageKeys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY,
    );

    assert.deepEqual(usageKeys.sort(), APP_USAGE_KEYS);
  });

  test("iOS permission texts replace Expo's defaults", () => {
    for (const key of APP_USAGE_KEYS) assert.match(String(infoPlist[key]), /^CourtCoil /);
  });

  test('iOS has the build phase that strips local network access from release builds', () => {
    assert.ok(
      readText('CourtCoil.xcodeproj/project.pbxproj').includes('Strip Local Network Keys for Release'),
    );
  });

  test('iOS has no entitlement, such as iCloud', () => {
    assert.deepEqual(Object.keys(plist.parse(readText('CourtCoil/CourtCoil.entitlements'))), []);
  });

  test('iOS excludes the barcode scanner', () => {
    const podfileProperties = JSON.parse(readText('Podfile.properties.json'));

    assert.equal(podfileProperties['expo.camera.barcode-scanner-enabled'], 'false');
  });
}
