/**
 * Generates the iOS and Android projects, and checks their permissions and build properties. It works in a
 * temporary copy, because `expo prebuild` overwrites ios/ and android/ and can edit package.json.
 */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerAndroidChecks } from './check-prebuild-android';
import { registerGradleChecks } from './check-prebuild-gradle';
import { registerIosChecks } from './check-prebuild-ios';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

function generateNativeProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'courtcoil-prebuild-'));
// rmSync removes the node_modules symlink without following it.
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true }));

generateNativeProjects(temporaryDirectory);
registerIosChecks(path.join(temporaryDirectory, 'ios'));
registerAndroidChecks(path.join(temporaryDirectory, 'android/app/src'));
registerGradleChecks(path.join(temporaryDirectory, 'android'));
