import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift, kotlin });

export type NativeLanguage = 'swift' | 'kotlin';

export interface NativeSource {
  filePath: string;
  language: NativeLanguage;
  text: string;
}

const FILE_EXTENSIONS = { swift: '.swift', kotlin: '.kt' };
const COMMENT_KINDS = {
  swift: ['comment', 'multiline_comment'],
  kotlin: ['line_comment', 'multiline_comment'],
};

export function readNativeSources(directory: string, language: NativeLanguage): NativeSource[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(FILE_EXTENSIONS[language]))
    .map((relativePath) => path.join(directory, relativePath))
    .map((filePath) => ({ filePath, language, text: readFileSync(filePath, 'utf8') }));
}

export function parseSource({ language, text }: NativeSource): SgNode {
  return parse(language, text).root();
}

export function removeComments(source: NativeSource): NativeSource {
  const root = parseSource(source);
  const comments = root.findAll({ rule: { any: COMMENT_KINDS[source.language].map((kind) => ({ kind })) } });
  return { ...source, text: root.commitEdits(comments.map((comment) => comment.replace(''))) };
}

/** Returns the first capture group of each match. `pattern` has the `g` flag. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}
