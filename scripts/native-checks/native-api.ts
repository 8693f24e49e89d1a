import type { ModuleApi } from './module-api';
import { findCaptures, type NativeSource, parseSource, removeComments } from './native-source';

/** Each captures the function's name and, when its closure has one, the parameter list. */
const FUNCTION_PATTERNS = {
  // AsyncFunction("name") { (first: Int, second: Int) in
  swift: /\bAsyncFunction\("(\w+)"\)\s*\{\s*(?:\(([^)]*)\))?/g,
  // AsyncFunction("name") Coroutine { first: Int, second: Int ->
  kotlin: /\bAsyncFunction\("(\w+)"\)[^{]*\{(?:([\w\s:,.<>?]*)->)?/g,
};

/** Reads the API that Swift or Kotlin sources declare through Expo's module DSL. */
export function parseNativeApi(sources: NativeSource[]): ModuleApi {
  const uncommentedSources = sources.map(removeComments);
  const code = uncommentedSources.map(({ text }) => text).join('\n');
  return {
    moduleNames: findCaptures(code, /\bName\("(\w+)"\)/g),
    functions: uncommentedSources.flatMap(findFunctions),
    eventNames: findCaptures(code, /\bEvents\(([^)]*)\)/g).flatMap((list) => findCaptures(list, /"(\w+)"/g)),
    emittedEventNames: findCaptures(code, /\bsendEvent\(\s*"(\w+)"/g),
    records: [...uncommentedSources.flatMap(findRecords), ...findEventMaps(code)],
    errorCodes: findCaptures(code, /"(ERR_\w+)"/g),
  };
}

function findFunctions({ language, text }: NativeSource): ModuleApi['functions'] {
  return [...text.matchAll(FUNCTION_PATTERNS[language])].map(([, name, parameterList = '']) => {
    const parameterTypes = findCaptures(parameterList, /(?:^|,)\s*\w+:\s*([^\s,]+)/g);
    return { name, argumentCount: parameterTypes.filter((type) => type !== 'Promise').length };
  });
}

/** Both grammars name the node `class_declaration`, also for a Swift struct. */
function findRecords(source: NativeSource): ModuleApi['records'] {
  return parseSource(source)
    .findAll({ rule: { kind: 'class_declaration' } })
    .map((declaration) => ({
      name: findCaptures(declaration.text(), /\b(?:class|struct)\s+(\w+)/g)[0],
      fieldNames: findCaptures(declaration.text(), /@Field\s+va[lr]\s+(\w+)/g),
    }))
    .filter(({ fieldNames }) => fieldNames.length > 0);
}

/** Kotlin's `sendEvent` takes a map. The keys of the map for `onProgress` are the fields of `ProgressEvent`. */
function findEventMaps(code: string): ModuleApi['records'] {
  return [...code.matchAll(/\bsendEvent\(\s*"on(\w+)",\s*mapOf\(([^}]*)/g)].map(([, eventName, entries]) => ({
    name: `${eventName}Event`,
    fieldNames: findCaptures(entries, /"(\w+)" to\b/g),
  }));
}
