import ts from 'typescript';

import type { ModuleApi } from './module-api';
import { findCaptures } from './native-source';

/**
 * Reads the API from the module's concatenated TypeScript files. An interface's methods are the functions, and
 * its properties are the fields of a record.
 */
export function parseContractApi(text: string): ModuleApi {
  const sourceFile = ts.createSourceFile('contract.ts', text, ts.ScriptTarget.Latest, true);
  const code = ts.createPrinter({ removeComments: true }).printFile(sourceFile);
  const interfaces = sourceFile.statements.filter(ts.isInterfaceDeclaration);
  const eventNames = findCaptures(code, /\baddListener\(\w+: '(\w+)'/g);

  return {
    moduleNames: findCaptures(code, /\brequireNativeModule<\w+>\('(\w+)'\)/g),
    functions: interfaces
      .flatMap(({ members }) => members.filter(ts.isMethodSignature))
      .map(({ name, parameters }) => ({ name: name.getText(), argumentCount: parameters.length }))
      .filter(({ name }) => name !== 'addListener'),
    eventNames,
    emittedEventNames: eventNames,
    records: interfaces.map(({ name, members }) => ({
      name: name.text,
      fieldNames: members.filter(ts.isPropertySignature).map((property) => property.name.getText()),
    })),
    errorCodes: findCaptures(code, /'(ERR_\w+)'/g),
  };
}
