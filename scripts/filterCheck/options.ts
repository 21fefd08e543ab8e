import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { SERVICE_ORIGINS } from '../../src/filters/origins';
import { type RuleFile, ruleFileSchema } from '../../src/filters/ruleSchema';
import { DEFAULT_SWITCHES, type FilterSwitches, type Service, SERVICES } from '../../src/filters/settings';
import { parseSwitches } from '../parseSwitches';

const USAGE = "Usage: npm run filter:check -- <url> <HTML snapshot> [<rule file>] [--settings '<settings JSON>']";

export interface CheckOptions {
    url: URL;
    html: string;
    rules: RuleFile;
    switches: FilterSwitches;
}

/** npm runs a script in the project's root, and passes the caller's directory in `INIT_CWD`. */
function readTextFile(filePath: string): string {
    return readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
}

function getDomain(url: string): string {
    return new URL(url).hostname.replace(/^(www|m)\./, '');
}

/** Accepts a URL without its scheme or subdomain, and moves it to the origin that the app loads. */
function parsePageUrl(text: string): { service: Service; url: URL } {
    const absoluteUrl = text.includes('://') ? text : `https://${text}`;
    const domain = URL.canParse(absoluteUrl) ? getDomain(absoluteUrl) : null;
    const service = SERVICES.find(candidate => getDomain(SERVICE_ORIGINS[candidate]) === domain);
    if (!service) {
        throw new Error(`Expected a URL on ${Object.values(SERVICE_ORIGINS).join(' or ')}, received "${text}"`);
    }
    const { pathname, search, hash } = new URL(absoluteUrl);
    return { service, url: new URL(SERVICE_ORIGINS[service] + pathname + search + hash) };
}

function readRules(filePath: string, service: Service): RuleFile {
    const result = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson(), ruleFileSchema), readTextFile(filePath));
    if (!result.success) {
        throw new Error(`${filePath} is not a valid rule file:\n${v.summarize(result.issues)}`);
    }
    if (result.output.service !== service) {
        throw new Error(`${filePath} has rules for ${result.output.service}, but the URL belongs to ${service}`);
    }
    return result.output;
}

/** An element copied from DevTools is placed where the sites put their content. */
function completeDocument(html: string): string {
    return /<(body|main)\b/i.test(html) ? html : `<!doctype html><main>${html}</main>`;
}

export function parseCheckOptions(args: string[]): CheckOptions {
    const { positionals, values } = parseArgs({
        args,
        allowPositionals: true,
        options: { settings: { type: 'string', default: '{}' }, help: { type: 'boolean' } },
    });
    const [urlText, snapshotPath, rulesPath, ...extraArgs] = positionals;
    if (values.help || !urlText || !snapshotPath || extraArgs.length > 0) {
        throw new Error(USAGE);
    }
    const { service, url } = parsePageUrl(urlText.trim());
    return {
        url,
        html: completeDocument(readTextFile(snapshotPath)),
        rules: rulesPath ? readRules(rulesPath, service) : BUILT_IN_RULES[service],
        switches: { ...DEFAULT_SWITCHES, ...parseSwitches(values.settings) },
    };
}
