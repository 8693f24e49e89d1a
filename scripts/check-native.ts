/** Checks the native module as far as is possible without compiling it. Nothing here checks types. */
import { readFileSync } from 'node:fs';

import { findAutolinkingViolations, resolveLinkedPackages } from './native-checks/autolinking';
import { parseContractApi } from './native-checks/contract-api';
import { findJointOrderViolations } from './native-checks/joint-order';
import { findMedia3Violations } from './native-checks/media3-version';
import { findApiViolations } from './native-checks/module-api';
import { parseNativeApi } from './native-checks/native-api';
import { readNativeSources } from './native-checks/native-source';
import { findSyntaxViolations } from './native-checks/syntax';

const MODULE_DIRECTORY = 'modules/stroke-media';
const CONTRACT_FILE_NAMES = ['index.ts', 'stroke-media-module.ts', 'types.ts'];
/** `excludeFromBackup` cannot fail on Android, where the manifest disables backup. */
const IOS_ONLY_ERROR_CODE = 'ERR_BACKUP_EXCLUSION_FAILED';

function readModuleFile(relativePath: string): string {
  return readFileSync(`${MODULE_DIRECTORY}/${relativePath}`, 'utf8');
}

const swiftSources = readNativeSources(`${MODULE_DIRECTORY}/ios`, 'swift');
const kotlinSources = readNativeSources(`${MODULE_DIRECTORY}/android/src`, 'kotlin');
const contractApi = parseContractApi(CONTRACT_FILE_NAMES.map(readModuleFile).join('\n'));
const androidContractApi = {
  ...contractApi,
  errorCodes: contractApi.errorCodes.filter((code) => code !== IOS_ONLY_ERROR_CODE),
};

const violationsByCheck = {
  'Swift syntax': swiftSources.flatMap(findSyntaxViolations),
  'Swift contract': findApiViolations(contractApi, parseNativeApi(swiftSources)),
  'Swift joint order': findJointOrderViolations(swiftSources),
  'Kotlin syntax': kotlinSources.flatMap(findSyntaxViolations),
  'Kotlin contract': findApiViolations(androidContractApi, parseNativeApi(kotlinSources)),
  'Apple autolinking': findAutolinkingViolations(resolveLinkedPackages('apple'), swiftSources),
  'Android autolinking': findAutolinkingViolations(resolveLinkedPackages('android'), kotlinSources),
  'Media3 version': findMedia3Violations(
    readModuleFile('android/build.gradle'),
    readFileSync('node_modules/expo-video/android/build.gradle', 'utf8'),
  ),
};

console.log(`${swiftSources.length} Swift files, ${kotlinSources.length} Kotlin files`);
for (const [checkName, violations] of Object.entries(violationsByCheck)) {
  console.log(`${checkName}: ${violations.length} violations`);
  for (const violation of violations) console.error(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}
