import { SERVICES } from '../src/filters/settings';
import { buildPhoneScript } from './buildPhoneScript';
import { parseSwitches } from './parseSwitches';
import { runCommand } from './runCommand';

const USAGE = `Usage: npm run --silent filter:print-script -- <${SERVICES.join('|')}> ['<settings JSON>']`;

function printFilterScript([serviceName, settingsJson = '{}', ...extraArgs]: string[]): void {
    const service = SERVICES.find(candidate => candidate === serviceName?.toLowerCase());
    if (!service || extraArgs.length > 0) {
        throw new Error(USAGE);
    }
    console.log(buildPhoneScript(service, { switches: parseSwitches(settingsJson) }));
}

runCommand(printFilterScript);
