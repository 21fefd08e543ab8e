// Runs the admin CLI on the database and SMTP server of `npm run dev`: npx tsx dev/api/admin.ts threads list
import { spawnSync } from 'node:child_process';
import { getNodeArguments, SERVER_DIRECTORY } from './serverProcess';
import { API_PORT, createServerEnvironment, getDevelopmentDatabaseUrl, SMTP_PORT } from './settings';

const { status } = spawnSync(process.execPath, [...getNodeArguments('admin'), ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: createServerEnvironment(getDevelopmentDatabaseUrl(), SMTP_PORT, API_PORT),
    stdio: 'inherit',
});
process.exitCode = status ?? 1;
