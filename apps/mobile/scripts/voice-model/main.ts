// Usage: npm run train:voice -- DIRECTORY
import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { uniqBy } from 'es-toolkit/array';
import type { BackgroundModel } from '../../src/features/voice-verification/recognition/background-model';
import {
  encodeDirection,
  type Direction,
} from '../../src/features/voice-verification/recognition/vectors';
import { trainBackgroundModel } from './model-training';
import { createRandomSource } from './random';
import { decodeChapter, listChapters } from './speech-corpus';

const SEED = 1;
const OUTPUT_URL = new URL(
  '../../src/features/voice-verification/recognition/model-parameters.json',
  import.meta.url,
);

async function writeBackgroundModel(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('DIRECTORY is required: npm run train:voice -- DIRECTORY');
  const recordings: Float32Array[] = [];
  for (const chapter of uniqBy(await listChapters(directory), ({ speakerId }) => speakerId)) {
    recordings.push(await decodeChapter(chapter));
  }
  console.log(`Training on ${recordings.length} speakers`);
  const model = trainBackgroundModel(recordings, createRandomSource(SEED));
  await writeFile(OUTPUT_URL, serializeModel(model));
  console.log(`Wrote ${OUTPUT_URL.pathname}`);
}

function serializeModel({ mixture, nuisanceDirections, cohort }: BackgroundModel): string {
  const parameters = {
    mixture: mixture.map(({ weight, means, variances }) => ({
      weight: roundParameter(weight),
      means: means.map(roundParameter),
      variances: variances.map(roundParameter),
    })),
    nuisanceDirections: nuisanceDirections.map(serializeDirection),
    cohort: cohort.map(serializeDirection),
  };
  const id = createHash('sha256').update(JSON.stringify(parameters)).digest('hex').slice(0, 32);
  return `${JSON.stringify({ id, ...parameters })}\n`;
}

function roundParameter(value: number): number {
  return Number(value.toPrecision(4));
}

function serializeDirection(direction: Direction): string {
  return Buffer.from(encodeDirection(direction)).toString('base64');
}

writeBackgroundModel(process.argv[2]).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
