import { screen } from '@testing-library/react-native';
import { createPalette } from '../../src/theme/palette';
import { pressControl, startAppAtSetting } from '../support/app';

test('the theme overrides the system colour scheme', async () => {
    await startAppAtSetting('Appearance');
    await pressControl('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({
        color: createPalette('dark', 'blue').text,
    });
});

test('the theme is applied to the activity, which the sites follow', async () => {
    const { device } = await startAppAtSetting('Appearance');
    const setColorScheme = jest.spyOn(device.dependencies.appearance, 'setColorScheme');
    await pressControl('Dark', 'radio');
    await pressControl('System', 'radio');

    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test('the accent is copied to the block overlay', async () => {
    const { device } = await startAppAtSetting('Appearance');
    const setOverlayTheme = jest.spyOn(device.dependencies.blocking, 'setOverlayTheme');
    await pressControl('Teal', 'radio');

    expect(setOverlayTheme).toHaveBeenLastCalledWith({
        themeMode: 'system',
        light: createPalette('light', 'teal'),
        dark: createPalette('dark', 'teal'),
    });
});
