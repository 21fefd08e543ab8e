import concurrently from 'concurrently';
import { METRO_COMMAND, PREVIEW_URL } from './metro';

console.log(`Preview: ${PREVIEW_URL}`);

concurrently(
    [
        { name: 'app', ...METRO_COMMAND },
        { name: 'sites', command: 'tsx dev/sites/start.ts' },
        { name: 'api', command: 'tsx dev/api/start.ts' },
    ],
    { killOthersOn: 'failure', prefixColors: 'auto' },
).result.catch(() => {
    process.exitCode = 1;
});
