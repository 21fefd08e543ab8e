import type { FilterSwitches, SettingKey } from '../../src/filters/settings';
import { buildDocument, type Site } from '../support/site';

/** The script judges a playing stream in about 2.5 seconds of real time, which no test clock shortens. */
const PLAYBACK_WAIT_SECONDS = 5;

export interface TestPage {
    name: string;
    path: string;
    switches?: Partial<FilterSwitches>;
    /** Each element that a filter must hide has the attributes of `markTarget`. */
    html: string;
    /** The page parses this before it renders. */
    responseJson?: string;
}

/**
 * Marks the first element of `html` as a target of `settingKey`. With an `itemId`, the page renders it only if its
 * response still holds that string after pruning, so the page's client depends on no JSON key.
 */
export function markTarget(settingKey: SettingKey, html: string, itemId = '') {
    return html.replace(/<[\w-]+/, `$& data-target="${settingKey}" data-item="${itemId}"`);
}

function buildHtml({ html, responseJson = 'null' }: TestPage) {
    return buildDocument(`<style>:not(:defined) { display: block }</style>
        <template>${html}</template>
        <script type="application/json">${responseJson}</script>
        <script>{
            const { content } = document.querySelector('template');
            const response = JSON.stringify(JSON.parse(document.currentScript.previousElementSibling.textContent));
            content.querySelectorAll('[data-item]').forEach(item => response.includes(item.dataset.item) || item.remove());
            document.body.append(document.importNode(content, true));
        }</script>`);
}

/** Opens `firstPage` with the content script, and returns a function that replaces it with another page. */
export async function openTestPage(site: Site, firstPage: TestPage) {
    let currentPage = firstPage;
    await site.page.clock.install();
    await site.serve('*', request => (request.isNavigationRequest() ? buildHtml(currentPage) : ''));
    await site.open(firstPage.path, { switches: firstPage.switches });
    return async (nextPage: TestPage) => {
        currentPage = nextPage;
        await site.page.goto(site.origin + nextPage.path);
    };
}

/** Returns the switch of each visible target. */
export function listVisibleTargets(site: Site) {
    return site.page.evaluate(() =>
        [...document.querySelectorAll<HTMLElement>('[data-target]')]
            .filter(target => target.checkVisibility({ checkVisibilityCSS: true }))
            .map(target => target.dataset.target as SettingKey),
    );
}

async function listUnreportedTargets(site: Site) {
    const settingKeys = await listVisibleTargets(site);
    const { failingSettingKeys } = site.getState()!;
    return failingSettingKeys.includes(null) ? [] : settingKeys.filter(key => !failingSettingKeys.includes(key));
}

function isTargetPlaying(site: Site) {
    return site.page.evaluate(
        maxSeconds =>
            [...document.querySelectorAll<HTMLVideoElement>('video[data-target][autoplay]:not([loop])')].some(
                video => !video.ended && video.currentTime < maxSeconds,
            ),
        PLAYBACK_WAIT_SECONDS,
    );
}

/** Returns the switch of each target that stays visible without a banner for that switch. */
export async function listSilentLeaks(site: Site) {
    if ((await listUnreportedTargets(site)).length === 0) {
        return [];
    }
    await site.runChecks();
    while ((await listUnreportedTargets(site)).length > 0 && (await isTargetPlaying(site))) {
        await site.page.waitForTimeout(100);
    }
    return listUnreportedTargets(site);
}
