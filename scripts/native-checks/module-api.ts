/** The names that cross the bridge, as one language declares them. */
export interface ModuleApi {
  moduleNames: string[];
  /** `argumentCount` excludes a native function's trailing `Promise`. */
  functions: { name: string; argumentCount: number }[];
  eventNames: string[];
  /** In native code, the events passed to `sendEvent`. */
  emittedEventNames: string[];
  records: { name: string; fieldNames: string[] }[];
  errorCodes: string[];
}

/** Returns one message per declaration that only one side has. */
export function findApiViolations(contractApi: ModuleApi, nativeApi: ModuleApi): string[] {
  const expected = listDeclarations(contractApi);
  const actual = listDeclarations(nativeApi);
  return [
    ...expected.filter((entry) => !actual.includes(entry)).map((entry) => `Missing ${entry}`),
    ...actual.filter((entry) => !expected.includes(entry)).map((entry) => `Unexpected ${entry}`),
  ];
}

function listDeclarations(api: ModuleApi): string[] {
  return [
    ...api.moduleNames.map((name) => `module name ${name}`),
    ...api.functions.map(({ name, argumentCount }) => `function ${name} with argumentCount=${argumentCount}`),
    ...api.eventNames.map((name) => `event ${name}`),
    ...api.emittedEventNames.map((name) => `sendEvent call for ${name}`),
    ...api.records.flatMap(({ name, fieldNames }) => fieldNames.map((field) => `field ${name}.${field}`)),
    ...api.errorCodes.map((code) => `error code ${code}`),
  ];
}
