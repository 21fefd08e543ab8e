import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_PATH = 'build/index.android.bundle';
const BYTECODE_PATH = 'build/index.android.hbc';
const MAX_BYTECODE_BYTES = 5_500_000;

const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };

/** Runs the two steps that Gradle runs for a release build. */
function buildBytecode(): void {
    mkdirSync('build', { recursive: true });
    const bundleArguments = `export:embed --platform android --dev false --minify false --entry-file index.js --bundle-output ${BUNDLE_PATH} --sourcemap-output ${BUNDLE_PATH}.map --assets-dest build/res`;
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...bundleArguments.split(' ')], {
        stdio: 'inherit',
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });

    const compilerPath = path.join(
        'node_modules/hermes-compiler/hermesc',
        HERMES_DIRECTORIES[process.platform] ?? 'linux64-bin',
        'hermesc',
    );
    execFileSync(compilerPath, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', BYTECODE_PATH, BUNDLE_PATH], {
        stdio: 'inherit',
    });
}

function checkBundle(): void {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${BUNDLE_PATH}.map`, 'utf8'));
    const developmentSources = sources.filter(source => source.startsWith('/dev/'));
    if (developmentSources.length > 0) {
        throw new Error(`${BUNDLE_PATH} contains development files: ${developmentSources.join(', ')}`);
    }

    const byteCount = statSync(BYTECODE_PATH).size;
    if (byteCount > MAX_BYTECODE_BYTES) {
        throw new Error(`${BYTECODE_PATH} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
    }
    console.log(`${BYTECODE_PATH}: ${byteCount} bytes (limit ${MAX_BYTECODE_BYTES})`);
}

buildBytecode();
checkBundle();
