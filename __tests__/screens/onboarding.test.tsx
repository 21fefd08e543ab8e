import { screen } from '@testing-library/react-native';
import { createPhone, launchApp, pressControl, restartApp, startApp } from '../support/app';
import { FakeWebView, getWebView } from '../support/FakeWebView';

test('the first launch shows three cards and the non-affiliation notice', async () => {
    await launchApp(createPhone());

    expect(screen.getByText('Distractions, hidden')).toBeOnTheScreen();
    expect(screen.getByText('A switch for each filter')).toBeOnTheScreen();
    expect(screen.getByText('Blocking, if you want it')).toBeOnTheScreen();
    expect(screen.getByText(/^Plainfeed is not affiliated/)).toBeOnTheScreen();
});

test('Start opens the Photo tab', async () => {
    await startApp();

    expect(getWebView('photo').source).toEqual({ uri: 'https://www.instagram.com/' });
});

test('a later launch skips onboarding', async () => {
    await restartApp(await startApp());

    expect(screen.getByRole('heading', { name: 'Instagram' })).toBeOnTheScreen();
});

test('Retry recovers from a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const WebView = jest.fn(() => {
        throw new Error('render failure');
    });
    await launchApp({ ...createPhone(), WebView });
    await pressControl('Start');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    WebView.mockImplementation(FakeWebView);
    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: 'Instagram' })).toBeOnTheScreen();
});
