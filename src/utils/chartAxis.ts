const MAX_INTERVAL_COUNT = 4;
const STEPS_UNDER_AN_HOUR = [1, 2, 5, 10, 15, 30];

/** Returns round tick values in minutes, from zero to at least `maxMinutes`. */
export function getAxisTicks(maxMinutes: number): number[] {
    const minStep = maxMinutes / MAX_INTERVAL_COUNT;
    const step = STEPS_UNDER_AN_HOUR.find(candidate => candidate >= minStep) ?? Math.ceil(minStep / 60) * 60;
    const intervalCount = Math.max(1, Math.ceil(maxMinutes / step));
    return Array.from({ length: intervalCount + 1 }, (_, tickIndex) => tickIndex * step);
}
