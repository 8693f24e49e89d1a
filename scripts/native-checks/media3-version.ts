import { findCaptures } from './native-source';

/** Media3 artifacts work together only at one version, and the app also links expo-video's. */
export function findMedia3Violations(moduleBuildScript: string, expoVideoBuildScript: string): string[] {
  const [expectedVersion] = findMedia3Versions(expoVideoBuildScript);
  const moduleVersions = findMedia3Versions(moduleBuildScript);
  if (expectedVersion === undefined) return ["No Media3 dependency in expo-video's build.gradle"];
  if (moduleVersions.length === 0) return ["No Media3 dependency in the module's build.gradle"];
  return moduleVersions
    .filter((version) => version !== expectedVersion)
    .map((version) => `Expected expo-video's Media3 version ${expectedVersion}, got ${version}`);
}

function findMedia3Versions(buildScript: string): string[] {
  const expressions = findCaptures(buildScript, /androidx\.media3:[\w-]+:([^"']+)/g);
  return [...new Set(expressions.map((expression) => expandVariables(expression, buildScript)))];
}

/** Replaces `$name` and `${name}` with the string that `buildScript` assigns to `name`. */
function expandVariables(expression: string, buildScript: string): string {
  return expression.replace(/\$\{?(\w+)\}?/g, (reference, name: string) => {
    const [value] = findCaptures(buildScript, new RegExp(`\\b${name} = ["']([^"']+)`, 'g'));
    return value ?? reference;
  });
}
