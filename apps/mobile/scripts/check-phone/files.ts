import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const GENERATED_DIRECTORIES = ['build', 'Pods', '.cxx', '.gradle'];

/** Lists the files under `directory` that have one of `extensions`, without build output. */
export function listFiles(directory: string, extensions: string[]): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (!entry.isDirectory()) return extensions.includes(path.extname(entryPath)) ? entryPath : [];
    return GENERATED_DIRECTORIES.includes(entry.name) ? [] : listFiles(entryPath, extensions);
  });
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns the first capture group of every match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, capture = '']) => capture);
}
