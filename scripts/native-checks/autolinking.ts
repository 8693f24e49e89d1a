import { execFileSync } from 'node:child_process';

import { findCaptures, type NativeSource, removeComments } from './native-source';

/** An entry of `expo-modules-autolinking resolve --json`: `modules` on Apple, `projects` on Android. */
export interface LinkedPackage {
  packageName: string;
  modules?: { class: string }[];
  projects?: { modules: { classifier: string }[] }[];
}

const PACKAGE_NAME = 'stroke-media';

export function resolveLinkedPackages(platform: 'apple' | 'android'): LinkedPackage[] {
  const resolveArguments = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, resolveArguments, { encoding: 'utf8' })).modules;
}

/** Autolinking copies class names from expo-module.config.json without checking that the classes exist. */
export function findAutolinkingViolations(
  linkedPackages: LinkedPackage[],
  sources: NativeSource[],
): string[] {
  const linkedClassNames = linkedPackages
    .filter(({ packageName }) => packageName === PACKAGE_NAME)
    .flatMap(getLinkedClassNames);
  if (linkedClassNames.length === 0) return [`Autolinking resolves no module class for ${PACKAGE_NAME}`];

  const declaredClassNames = sources.map(removeComments).flatMap(findModuleClassNames);
  return linkedClassNames
    .filter((className) => !declaredClassNames.includes(className))
    .map((className) => `No source declares the public Module subclass ${className}`);
}

function getLinkedClassNames({ modules = [], projects = [] }: LinkedPackage): string[] {
  return [
    ...modules.map((module) => module.class),
    ...projects.flatMap((project) => project.modules.map((module) => module.classifier)),
  ];
}

function findModuleClassNames({ language, text }: NativeSource): string[] {
  if (language === 'swift') return findCaptures(text, /^public (?:final )?class (\w+): Module\b/gm);
  const [packageName] = findCaptures(text, /^package ([\w.]+)/gm);
  return findCaptures(text, /^class (\w+) : Module\(\)/gm).map((className) => `${packageName}.${className}`);
}
