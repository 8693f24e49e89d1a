import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

interface ManifestElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

type DataExtractionRules = Record<string, { exclude: { $: { domain: string; path: string } }[] }[]>;

const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** A blocked element stays in the manifest with this marker, which Gradle applies to the libraries' manifests. */
function isRemoved(element: ManifestElement): boolean {
  return element.$['tools:node'] === 'remove';
}

function getRemovedNames(elements: ManifestElement[] = []): string[] {
  return getSortedNames(elements.filter(isRemoved));
}

function getDeclaredNames(elements: ManifestElement[] = []): string[] {
  return getSortedNames(elements.filter((element) => !isRemoved(element)));
}

function getSortedNames(elements: ManifestElement[]): string[] {
  return elements.map((element) => element.$['android:name']).sort();
}

export function registerAndroidChecks(sourceDirectory: string): void {
  const readManifest = (sourceSet: string): Promise<AndroidConfig.Manifest.AndroidManifest> =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'),
    );
  const readPermissions = async (sourceSet: string): Promise<ManifestElement[] | undefined> =>
    (await readManifest(sourceSet)).manifest['uses-permission'];
  const readApplication = async (): Promise<AndroidConfig.Manifest.ManifestApplication> =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main'));

  test('the Android main manifest declares only the expected permissions', async () => {
    assert.deepEqual(getDeclaredNames(await readPermissions('main')), [
      'android.permission.CAMERA',
      INTERNET_PERMISSION,
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android blocks the media read and screen overlay permissions', async () => {
    assert.deepEqual(getRemovedNames(await readPermissions('main')), [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('the Android release manifest removes INTERNET', async () => {
    assert.deepEqual(getRemovedNames(await readPermissions('release')), [INTERNET_PERMISSION]);
  });

  test('the Android debug manifest removes no permission, so it can reach Metro', async () => {
    assert.deepEqual(getRemovedNames(await readPermissions('debug')), []);
  });

  test('Android removes the datatransport backend', async () => {
    assert.deepEqual(getRemovedNames((await readApplication()).service), [
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    ]);
  });

  test('Android disables backup', async () => {
    const { $: attributes } = await readApplication();

    assert.equal(attributes['android:allowBackup'], 'false');
    assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    test(`Android excludes the app's storage from ${section}`, async () => {
      const rulesPath = path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml');
      const rules = (await XML.readXMLAsync({ path: rulesPath }))[
        'data-extraction-rules'
      ] as DataExtractionRules;

      assert.deepEqual(
        rules[section][0].exclude.map(({ $: attributes }) => `${attributes.domain}/${attributes.path}`),
        ['root/.', 'file/.', 'database/.', 'sharedpref/.', 'external/.'],
      );
    });
  }
}
