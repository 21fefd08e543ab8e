import { chromium } from '@playwright/test';
import { parseCheckOptions } from './filterCheck/options';
import { buildReport } from './filterCheck/report';
import { openSnapshot } from './filterCheck/snapshotPage';
import { findChromium } from './findChromium';
import { runCommand } from './runCommand';

async function checkFilters(args: string[]): Promise<void> {
    const options = parseCheckOptions(args);
    const browser = await chromium.launch({ executablePath: findChromium() });
    try {
        const snapshot = await openSnapshot(browser, options);
        console.log(await buildReport(snapshot, options));
        process.exitCode = snapshot.state.failingSettingKeys.length > 0 ? 1 : 0;
    } finally {
        await browser.close();
    }
}

runCommand(checkFilters);
