export type RandomGenerator = (minimum: number, maximum: number) => number;

/** A seeded linear congruential generator, so that generated content is identical in every run. */
export function createRandomGenerator(seed: number): RandomGenerator {
    let state = Math.imul(seed + 1, 2_654_435_761) >>> 0;
    return (minimum, maximum) => {
        state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
        return minimum + (state / 2 ** 32) * (maximum - minimum);
    };
}
