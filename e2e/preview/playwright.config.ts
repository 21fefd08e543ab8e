import { defineConfig } from '@playwright/test';
import { METRO_COMMAND, PREVIEW_URL } from '../../dev/metro';
import { FIXTURE_ORIGINS } from '../../dev/sites/origins';
import baseConfig from '../../playwright.config';

const SERVER_OPTIONS = { cwd: '../..', reuseExistingServer: true, timeout: 120_000 };

export default defineConfig(baseConfig, {
    testDir: '.',
    testMatch: '*.flow.ts',
    // The first page load waits for Metro to build the bundle.
    timeout: 300_000,
    webServer: [
        { ...SERVER_OPTIONS, ...METRO_COMMAND, url: PREVIEW_URL },
        { ...SERVER_OPTIONS, command: 'npx tsx dev/sites/start.ts', url: FIXTURE_ORIGINS.video },
    ],
});
