import { test as base, expect, type Page, type Request } from '@playwright/test';
import { buildPhoneScript, type ScriptOverrides } from '../../scripts/buildPhoneScript';
import { SERVICE_ORIGINS } from '../../src/filters/origins';
import { buildCommandScript, type PageCommand } from '../../src/filters/pageCommands';
import { type PageMessage, type PageState, parsePageMessage } from '../../src/filters/pageMessages';
import type { FailureCause } from '../../src/filters/ruleChecks';
import type { Service } from '../../src/filters/settings';

/** A string is served as HTML, and any other value as JSON. */
type ResponseBody = string | object;
type Responder = (request: Request) => ResponseBody | Promise<ResponseBody>;

export interface OpenOptions extends ScriptOverrides {
    /** `start` injects at document start and again after each load, as the app does. `late` does only the second. */
    injection?: 'start' | 'late';
}

/** One service's origin, served offline, with the app's side of the bridge. */
export class Site {
    readonly origin: string;
    /** The bridge messages that passed the app's validation. */
    readonly messages: PageMessage[] = [];

    constructor(
        readonly page: Page,
        readonly service: Service,
    ) {
        this.origin = SERVICE_ORIGINS[service];
    }

    async connectBridge() {
        await this.page.context().route('**', route => route.abort());
        await this.page.exposeFunction('receivePageMessage', (data: string) => {
            const message = parsePageMessage(data, this.origin, this.origin);
            expect(message, `invalid bridge message ${data}`).not.toBeNull();
            this.messages.push(message!);
        });
        await this.page.addInitScript('window.ReactNativeWebView = { postMessage: data => receivePageMessage(data) }');
    }

    /** Serves `body` at `pathname`, or at every path for `*`. A later call takes precedence. */
    async serve(pathname: string, body: ResponseBody | Responder, headers: Record<string, string> = {}) {
        await this.page.route(
            url => url.origin === this.origin && (pathname === '*' || url.pathname === pathname),
            async route => {
                const content = typeof body === 'function' ? await body(route.request()) : body;
                await route.fulfill(
                    typeof content === 'string'
                        ? { body: content, contentType: 'text/html; charset=utf-8', headers }
                        : { json: content, headers },
                );
            },
        );
    }

    /** Loads `path` with the content script, which stays installed for later loads. Call it once per test. */
    async open(path: string, { injection = 'start', ...overrides }: OpenOptions = {}) {
        const script = buildPhoneScript(this.service, overrides);
        if (injection === 'start') {
            await this.page.addInitScript(script);
        }
        await this.page.addInitScript(`window.addEventListener('load', () => { ${script} });`);
        await this.load(path);
    }

    /** Unlike `page.goto`, this tolerates a redirect by the content script before the page has loaded. */
    async load(path: string) {
        const loadEvent = this.page.waitForEvent('load');
        await this.page.evaluate(url => void setTimeout(() => location.assign(url)), this.origin + path);
        await loadEvent;
    }

    async pushState(path: string) {
        await this.page.evaluate(url => history.pushState(null, '', url), path);
    }

    async sendCommand(command: PageCommand) {
        await this.page.evaluate(buildCommandScript(command));
    }

    /** Advances an installed `page.clock` until the page has run and confirmed its checks. */
    async runChecks() {
        await this.page.clock.runFor(10_000);
    }

    /** Returns the messages of `type`, including those that the page has sent and the test has not yet received. */
    async readMessages<Type extends PageMessage['type']>(type: Type) {
        await this.page.evaluate(() => undefined);
        return this.messages.filter(
            (message): message is Extract<PageMessage, { type: Type }> => message.type === type,
        );
    }

    async readCheckResults() {
        return (await this.readMessages('checkResults')).flatMap(message => message.results);
    }

    /** Waits until the results that the check (`ruleId`, `cause`) has posted are exactly `expected`. */
    async expectCheckHistory(ruleId: string, cause: FailureCause, expected: ('passed' | 'failed')[]) {
        await expect
            .poll(async () =>
                (await this.readCheckResults())
                    .filter(result => result.ruleId === ruleId && result.cause === cause)
                    .map(result => (result.isFailing ? 'failed' : 'passed')),
            )
            .toEqual(expected);
    }

    /** Waits until the checks that have ever failed are exactly `expectedRuleIds`. */
    async expectFailures(expectedRuleIds: string[]) {
        await expect
            .poll(async () =>
                (await this.readCheckResults()).filter(result => result.isFailing).map(result => result.ruleId),
            )
            .toEqual(expectedRuleIds);
    }

    getState(): PageState | undefined {
        return this.messages.findLast(message => message.type === 'state')?.state;
    }

    /** Waits until the last reported state contains `expected`. Messages that were already sent arrive first. */
    async expectState(expected: Partial<PageState>) {
        await expect(async () => {
            await this.page.evaluate(() => undefined);
            expect(this.getState()).toMatchObject(expected);
        }).toPass({ timeout: 15_000, intervals: [50] });
    }
}

function createSiteFixture(service: Service) {
    return async ({ page }: { page: Page }, use: (site: Site) => Promise<void>) => {
        const pageErrors: Error[] = [];
        page.on('pageerror', error => pageErrors.push(error));
        const site = new Site(page, service);
        await site.connectBridge();
        await use(site);
        expect(pageErrors).toEqual([]);
    };
}

/** A test fails if its page throws an uncaught error. */
export const test = base.extend<{ photoSite: Site; videoSite: Site }>({
    photoSite: createSiteFixture('photo'),
    videoSite: createSiteFixture('video'),
});

export { expect };

export function buildDocument(body: string) {
    return `<!doctype html><html><head><meta name="viewport" content="width=device-width, initial-scale=1"></head>
        <body style="margin: 0">${body}</body></html>`;
}
