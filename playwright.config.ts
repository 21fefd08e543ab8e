import { defineConfig, devices } from '@playwright/test';
import { buildContentScript } from './scripts/buildContentScript';
import { findChromium } from './scripts/findChromium';

// Workers load this file too; only the main process builds.
if (process.env.TEST_WORKER_INDEX === undefined) {
    buildContentScript();
}

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 60_000,
    expect: { timeout: 15_000 },
    reporter: 'dot',
    use: {
        ...devices['Pixel 7'],
        launchOptions: {
            executablePath: findChromium(),
            // The app's WebView sets mediaPlaybackRequiresUserAction to false.
            args: ['--autoplay-policy=no-user-gesture-required'],
        },
    },
});
