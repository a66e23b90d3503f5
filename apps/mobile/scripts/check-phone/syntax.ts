import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { listFiles, readText } from './files';

registerDynamicLanguage({ kotlin, swift });

export function checkSyntax(appDirectory: string): string[] {
  const kotlinFiles = listFiles(path.join(appDirectory, 'android'), ['.kt']);
  const swiftFiles = listFiles(path.join(appDirectory, 'ios'), ['.swift']);
  return [
    ...kotlinFiles.flatMap((file) => checkFile('kotlin', file)),
    ...swiftFiles.flatMap((file) => checkFile('swift', file)),
  ];
}

function checkFile(language: string, file: string): string[] {
  const errorNodes = findErrorNodes(parse(language, readText(file)).root());
  return errorNodes.map((node) => `${file}:${node.range().start.line + 1}: syntax error`);
}

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting an empty node.
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findErrorNodes);
}
