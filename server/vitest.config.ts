import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        dir: 'test',
        // A worker opens up to 20 connections, and PostgreSQL allows 100 by default.
        maxWorkers: 3,
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { poll: { timeout: 20_000 } },
    },
});
