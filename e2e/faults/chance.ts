import fc from 'fast-check';

export const seed = Number(process.env.FAULTS_SEED ?? 1);
/** CI's form: fewer kills and inputs, and no waiting for retries to fall due. */
export const short = process.env.FAULTS_SHORT === '1';

/** Picks from lists in an order that the seed fixes. Each stream has an order of its own. */
export function picker(stream) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed: seed * 1000 + stream, numRuns: 5000 });
  let next = 0;
  return (options) => options[draws[next++ % draws.length] % options.length];
}
