import { describe, expect, it } from 'vitest';
import { computePosteriors, createGaussian } from './gaussian-mixture';

describe('computePosteriors', () => {
  it("follows Bayes' rule", () => {
    const mixture = [
      createGaussian({ weight: 0.25, means: [0], variances: [1] }),
      createGaussian({ weight: 0.75, means: [3], variances: [4] }),
    ];

    const [narrow, wide] = computePosteriors(mixture, Float32Array.of(1));

    expect(narrow?.probability).toBeCloseTo(0.4);
    expect(wide?.probability).toBeCloseTo(0.6);
  });

  it('assigns an outlier to the nearest component without underflow', () => {
    const mixture = [0, 1].map((mean) =>
      createGaussian({ weight: 0.5, means: [mean], variances: [1] }),
    );

    expect(computePosteriors(mixture, Float32Array.of(1000))).toEqual([
      { componentIndex: 1, probability: 1 },
    ]);
  });
});
