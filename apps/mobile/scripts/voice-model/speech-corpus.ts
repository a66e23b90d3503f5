import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { runToCompletion } from '../../src/features/voice-verification/recognition/computation';
import {
  createFramer,
  SAMPLE_RATE_HZ,
} from '../../src/features/voice-verification/recognition/framing';
import { extractFeatures } from '../../src/features/voice-verification/recognition/mfcc';

/** One recording session of one speaker. */
export interface Chapter {
  speakerId: string;
  filePaths: string[];
}

/** Lists the files `SPEAKER/CHAPTER-INDEX.opus` under `directory`, in name order. */
export async function listChapters(directory: string): Promise<Chapter[]> {
  const chapters = new Map<string, Chapter>();
  for (const path of (await readdir(directory, { recursive: true })).sort()) {
    const [, key, speakerId] =
      /^(([^/]+)\/[^/]+)-[^/-]+\.opus$/.exec(path.replaceAll(sep, '/')) ?? [];
    if (!key || !speakerId) continue;
    const chapter = chapters.get(key) ?? { speakerId, filePaths: [] };
    chapter.filePaths.push(join(directory, path));
    chapters.set(key, chapter);
  }
  if (chapters.size === 0) throw new Error(`${directory} has no SPEAKER/CHAPTER-INDEX.opus file`);
  return [...chapters.values()];
}

/** Decodes and joins the chapter's files. Needs `opusdec`, from opus-tools, on PATH. */
export async function decodeChapter({ filePaths }: Chapter): Promise<Float32Array> {
  const parts: Buffer[] = [];
  for (const filePath of filePaths) {
    const { stdout } = await promisify(execFile)(
      'opusdec',
      ['--quiet', '--float', '--rate', String(SAMPLE_RATE_HZ), filePath, '-'],
      { encoding: 'buffer', maxBuffer: Infinity },
    );
    parts.push(stdout);
  }
  return new Float32Array(new Uint8Array(Buffer.concat(parts)).buffer);
}

export function extractRecordingFeatures(samples: Float32Array): Float32Array[] {
  return runToCompletion(extractFeatures(createFramer().appendSamples(samples)));
}
