import { getAxisTicks } from '../../src/utils/chartAxis';

test.each([
    [0, [0, 1]],
    [3, [0, 1, 2, 3]],
    [16, [0, 5, 10, 15, 20]],
    [60, [0, 15, 30, 45, 60]],
    [138, [0, 60, 120, 180]],
    [1440, [0, 360, 720, 1080, 1440]],
])('the axis for %i minutes runs from zero to a round maximum', (maxMinutes, expectedTicks) => {
    expect(getAxisTicks(maxMinutes)).toEqual(expectedTicks);
});
