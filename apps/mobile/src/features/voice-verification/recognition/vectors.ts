// Numeric loops in this directory use an index and a cached length, because Hermes interprets
// them: a callback or a typed array's `length` getter costs more than the arithmetic.

export function computeDotProduct(first: ArrayLike<number>, second: ArrayLike<number>): number {
  const { length } = first;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += (first[index] ?? 0) * (second[index] ?? 0);
  return sum;
}

/** Adds `scale` times `source` to `target`, in place. */
export function addScaledVector(
  target: Float32Array,
  source: ArrayLike<number>,
  scale: number,
): void {
  const { length } = target;
  for (let index = 0; index < length; index++) {
    target[index] = (target[index] ?? 0) + scale * (source[index] ?? 0);
  }
}

export function computeMeanVector(vectors: readonly ArrayLike<number>[]): Float32Array {
  const meanVector = new Float32Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) addScaledVector(meanVector, vector, 1 / vectors.length);
  return meanVector;
}

/** A unit vector in one byte for each element: `values` times `scale`. */
export interface Direction {
  values: Int8Array;
  scale: number;
}

const MAX_INT8 = 127;

export function quantizeDirection(vector: Float32Array): Direction {
  const { length } = vector;
  let maxSquare = 0;
  for (let index = 0; index < length; index++) {
    const value = vector[index] ?? 0;
    if (value * value > maxSquare) maxSquare = value * value;
  }
  const gain = MAX_INT8 / Math.sqrt(maxSquare);
  const values = new Int8Array(length);
  for (let index = 0; index < length; index++) {
    values[index] = Math.round((vector[index] ?? 0) * gain);
  }
  return createDirection(values);
}

export function encodeDirection({ values }: Direction): Uint8Array {
  return new Uint8Array(values.buffer, values.byteOffset, values.length);
}

export function decodeDirection(bytes: Uint8Array): Direction {
  return createDirection(new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length));
}

export function computeCosine(first: Direction, second: Direction): number {
  return computeDotProduct(first.values, second.values) * first.scale * second.scale;
}

/** Makes `vector` orthogonal to a direction, in place. */
export function removeProjection(vector: Float32Array, { values, scale }: Direction): void {
  addScaledVector(vector, values, -computeDotProduct(vector, values) * scale * scale);
}

function createDirection(values: Int8Array): Direction {
  return { values, scale: 1 / Math.sqrt(computeDotProduct(values, values)) };
}
