import { RoundedRect } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, flushEffects, pressControl } from '../support/app';
import { launchWithRules, NO_PERMISSIONS, returnToApp } from '../support/blocking';
import { createUsageReport } from '../support/usageReport';

const rejectRead = () => Promise.reject(new Error('read failure'));

function createReportLoader(usage) {
    return async () => createUsageReport(usage);
}

async function openInsights(usage = { apps: { Instagram: [60, 30] } }) {
    const phone = await launchWithRules({ loadUsageReport: createReportLoader(usage) });
    await pressControl('Insights', 'tab');
    return phone;
}

async function openWeek(usage) {
    await openInsights(usage);
    await pressControl('Week', 'radio');
    fireEvent(screen.getByTestId('usage-plot'), 'layout', { nativeEvent: { layout: { width: 280 } } });
}

describe('Week', () => {
    test('acceptance check 10: the bars match the stored minutes', async () => {
        await openWeek();

        const [thursday, friday] = screen.UNSAFE_getAllByType(RoundedRect).map(bar => bar.props);
        expect(friday.height / thursday.height).toBeCloseTo(0.5);
        expect(screen.getByLabelText('Thursday, Instagram 60 minutes')).toHaveTextContent('60Thu');
        expect(screen.getByLabelText('Friday, Instagram 30 minutes')).toHaveTextContent('30Fri');
    });

    test('rounds its total once', async () => {
        const fillWeek = seconds => Array(7).fill(seconds / 60);
        await openWeek({ apps: { Instagram: fillWeek(290), YouTube: fillWeek(290), TikTok: fillWeek(55) } });

        expect(screen.root).toHaveTextContent(/Last 7 days1 h 14 min/);
    });

    test('averages only the measured days', async () => {
        await openWeek({ apps: { Instagram: [70] }, measuredDayCount: 1 });

        expect(screen.root).toHaveTextContent(/Daily average1 h 10 min/);
    });

    test('distinguishes an unmeasured day from a day without use', async () => {
        await openWeek({ apps: { Instagram: [70] }, measuredDayCount: 2 });

        expect(screen.getByLabelText('Wednesday, not measured')).toHaveTextContent('–Wed');
        expect(screen.getByLabelText('Thursday, no use')).toHaveTextContent('0Thu');
    });

    test('merges all but the four most used of 12 apps in the chart', async () => {
        const entries = Array.from({ length: 12 }, (_, appIndex) => [`App${appIndex + 1}`, [appIndex + 1]]);
        await openWeek({ apps: Object.fromEntries(entries) });

        expect(screen.getByLabelText(/^Friday, App12 .* App9 9 minutes, Other apps 36 minutes$/)).toHaveTextContent(
            '78Fri',
        );
    });

    test.each([
        [20, '25 min a day less than last week'],
        [45.5, 'About the same as last week'],
        [50, '5 min a day more than last week'],
    ])('compares %p minutes with 45 a week earlier', async (minutes, expectedText) => {
        await openWeek({ apps: { Instagram: [...Array(7).fill(45), ...Array(7).fill(minutes)] } });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
});

describe('Today', () => {
    test('has a bar for each app and section, relative to the longest', async () => {
        await openInsights({ apps: { Instagram: [90, 10], TikTok: [40] }, sections: { photo: [20] } });

        const barWidths = screen.getAllByTestId('usage-bar').map(bar => bar.props.style[1].width);
        expect(barWidths).toEqual(['100%', '25%', '0%', '50%', '0%']);
    });

    test('splits the time in Plainfeed into three sections', async () => {
        await openInsights({ sections: { messages: [8], photo: [3], video: [5], unclassified: [20, 0] } });

        const labels = screen.getAllByLabelText(/ minutes$/).map(row => row.props['aria-label']);
        expect(labels).toEqual(['Messages 8 minutes', 'Photo 3 minutes', 'Video 5 minutes']);
    });

    test('lists and counts unclassified time', async () => {
        await openInsights({ sections: { messages: [8], unclassified: [20] } });

        expect(screen.getByLabelText('Plainfeed, before the update 20 minutes')).toBeOnTheScreen();
        expect(screen.root).toHaveTextContent(/Total today28 min/);
    });

    test('says so without usage', async () => {
        await openInsights({ apps: { Instagram: [60, 0] } });

        expect(screen.getByText(/No time in these apps so far today/)).toBeOnTheScreen();
    });
});

describe('the figures', () => {
    const loadUsageReport = createReportLoader({ apps: { Instagram: [42] } });

    test('refresh on a return to the app', async () => {
        const { device } = await openInsights();
        await returnToApp(device, { loadUsageReport });

        expect(screen.getByLabelText('Instagram 42 minutes')).toBeOnTheScreen();
    });

    test('refresh at midnight', async () => {
        jest.setSystemTime(new Date(2027, 0, 15, 23, 59));
        const { device } = await openInsights();
        device.loadUsageReport = loadUsageReport;
        await advanceTime(61_000);
        await flushEffects();

        expect(screen.getByLabelText('Instagram 42 minutes')).toBeOnTheScreen();
    });

    test('are replaced by an error when a refresh fails', async () => {
        const { device } = await openInsights();
        await returnToApp(device, { loadUsageReport: rejectRead });

        expect(screen.getByText(/didn’t return your usage times/)).toBeOnTheScreen();
        expect(screen.queryByText('Total today')).toBeNull();
    });

    test('return with Retry', async () => {
        const { device } = await openInsights();
        await returnToApp(device, { loadUsageReport: rejectRead });
        device.loadUsageReport = loadUsageReport;
        await pressControl('Retry');

        expect(screen.getByLabelText('Instagram 42 minutes')).toBeOnTheScreen();
    });
});

test('without usage access, a button opens the system setting', async () => {
    const { device } = await launchWithRules({ permissionStatus: NO_PERMISSIONS });
    await pressControl('Insights', 'tab');
    await pressControl('Grant usage access');

    expect(device.onSystemCall).toHaveBeenCalledWith('openUsageAccessSettings');
});
