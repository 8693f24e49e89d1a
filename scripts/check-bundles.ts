/** Exports the iOS and Android release bundles, and fails when either contains development code. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findBundleViolations } from './bundle-sources';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function exportBundles(): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    OUTPUT_DIRECTORY,
    '--source-maps',
  ];
  // The Hermes compiler ships no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') exportArguments.push('--no-bytecode');

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readOutputJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

exportBundles();

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  const violations = findBundleViolations(sources);
  console.log(`${platform}: ${sources.length} modules, ${violations.length} violations`);
  for (const violation of violations) console.error(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}
