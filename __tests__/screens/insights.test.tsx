import { RoundedRect } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';
import { ALL_PERMISSIONS, INSTAGRAM, pressControl, setAppState, startApp } from '../support/app';

const DATES = ['02', '03', '04', '05', '06', '07', '08'].map(day => `2027-01-${day}`);

function createReportLoader(dailyMinutes) {
    return async () => ({
        dates: DATES,
        apps: [{ ...INSTAGRAM, foregroundMs: dailyMinutes.map(minutes => minutes * 60_000) }],
    });
}

async function openInsights(loadUsageReport = createReportLoader([0, 0, 0, 0, 0, 60, 30])) {
    const phone = await startApp({ permissionStatus: ALL_PERMISSIONS, loadUsageReport });
    await pressControl('Insights', 'tab');
    return phone;
}

test('acceptance check 10: the bars of the week match the stored minutes', async () => {
    await openInsights();
    await pressControl('Week', 'radio');
    fireEvent(screen.getByTestId('usage-plot'), 'layout', { nativeEvent: { layout: { width: 280 } } });

    const barTops = screen.UNSAFE_getAllByType(RoundedRect).map(bar => bar.props.y);
    const barHeights = barTops.map(top => barTops[0] - top);
    expect(barHeights.map(height => height / Math.max(...barHeights))).toEqual([0, 0, 0, 0, 0, 1, 0.5]);
    expect(screen.getByLabelText('Thursday, Instagram 60 minutes')).toHaveTextContent('60Thu');
    expect(screen.getByLabelText('Friday, Instagram 30 minutes')).toHaveTextContent('30Fri');
});

test('Today shows one bar per app', async () => {
    await openInsights();

    expect(screen.getByLabelText('Instagram 30 minutes')).toBeOnTheScreen();
});

test('Week shows the total and the daily average', async () => {
    await openInsights();
    await pressControl('Week', 'radio');

    expect(screen.root).toHaveTextContent(/Last 7 days1 h 30 minDaily average13 min/);
});

test('the figures refresh on a return to the app', async () => {
    const { device } = await openInsights();
    device.loadUsageReport = createReportLoader([0, 0, 0, 0, 0, 60, 42]);
    await setAppState('active');

    expect(screen.getByLabelText('Instagram 42 minutes')).toBeOnTheScreen();
});

test('a day without usage says so', async () => {
    await openInsights(createReportLoader([0, 0, 0, 0, 0, 60, 0]));

    expect(screen.getByText(/Less than a minute/)).toBeOnTheScreen();
});

test('Retry recovers from a failed read', async () => {
    const { device } = await openInsights(() => Promise.reject(new Error('read failure')));
    device.loadUsageReport = createReportLoader([0, 0, 0, 0, 0, 0, 5]);
    await pressControl('Retry');

    expect(screen.getByLabelText('Instagram 5 minutes')).toBeOnTheScreen();
});

test('without usage access, a button opens the system setting', async () => {
    const { device } = await startApp();
    await pressControl('Insights', 'tab');
    await pressControl('Grant usage access');

    expect(device.onSystemCall).toHaveBeenCalledWith('openUsageAccessSettings');
});
