import type { Page } from '@playwright/test';
import { type RuleIdentity, selectActiveRules, selectRouteRules } from '../../content-script/shared/rules/activeRules';
import { MARK_ATTRIBUTES } from '../../content-script/shared/dom/markAttributes';
import { matchPhotoRoute } from '../../content-script/photo/routes';
import { matchVideoRoute } from '../../content-script/video/routes';
import { type CheckResult, isSiteCheck } from '../../src/filters/ruleChecks';
import type { CheckOptions } from './options';
import type { SnapshotPage } from './snapshotPage';

interface PageRule extends RuleIdentity {
    routes?: string[];
}

function formatTable(rows: string[][]): string {
    const [header = []] = rows;
    const widths = header.map((_cell, column) => Math.max(...rows.map(row => row[column]?.length ?? 0)));
    const lines = rows.map(row => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join('  '));
    return lines.map(line => line.trimEnd()).join('\n');
}

function countMatches(page: Page, selectors: string[]): Promise<string> {
    return page.evaluate(selectorList => {
        const elements = new Set<Element>();
        for (const selector of selectorList) {
            try {
                document.querySelectorAll(selector).forEach(element => elements.add(element));
            } catch {
                return `invalid selector ${JSON.stringify(selector)}`;
            }
        }
        return String(elements.size);
    }, selectors);
}

/** Returns the rule id of each marked element. */
function readMarks(page: Page): Promise<string[]> {
    return page.evaluate(
        attributes =>
            attributes.flatMap(name =>
                Array.from(document.querySelectorAll(`[${name}]`), element => element.getAttribute(name) ?? ''),
            ),
        Object.values(MARK_ATTRIBUTES),
    );
}

async function buildRuleRows(page: Page, { rules, switches }: CheckOptions, routeName: string): Promise<string[][]> {
    const marks = await readMarks(page);
    const rows: string[][] = [];

    function addRow(kind: string, rule: PageRule, matchCount: string): void {
        const isActive = selectActiveRules([rule], switches).length > 0;
        const isOnRoute = selectRouteRules([rule], routeName).length > 0;
        const activeResult = isOnRoute ? matchCount : 'other route';
        rows.push([rule.id, kind, rule.settingKey ?? '-', isActive ? activeResult : 'switch off']);
    }

    function addMarkRow(kind: string, rule: PageRule): void {
        addRow(kind, rule, String(marks.filter(id => id === rule.id).length));
    }

    rules.routeRules.forEach(rule => addRow('route', rule, '1'));
    for (const rule of rules.styleRules) {
        addRow('style', rule, await countMatches(page, rule.selectors));
    }
    if (rules.service === 'photo') {
        rules.elementRules.forEach(rule => addMarkRow('element', rule));
        rules.postRules.forEach(rule => addMarkRow('post', rule));
    }
    const codeMarks = new Set(marks.filter(id => !rows.some(([ruleId]) => ruleId === id)));
    codeMarks.forEach(id => addMarkRow('code', { id, settingKey: null }));
    for (const rule of rules.requiredElements) {
        addRow('required', rule, await countMatches(page, rule.selectors));
    }
    return rows;
}

/** Lists each failure, and each check of the site that passed. An inconclusive check has no result. */
function buildCheckRows(checkResults: CheckResult[]): string[][] {
    return checkResults
        .filter(result => result.isFailing || isSiteCheck(result))
        .map(({ ruleId, cause, settingKey, isFailing }) => [
            ruleId,
            cause,
            settingKey ?? '-',
            isFailing ? 'failed' : 'passed',
        ]);
}

function buildPostRows(page: Page, postSelectors: string[]): Promise<string[][]> {
    return page.evaluate(
        ({ selector, attribute }) =>
            Array.from(document.querySelectorAll(selector), post => [
                post.querySelector<HTMLAnchorElement>('a[href*="/p/"]')?.pathname ?? '(no permalink)',
                post.checkVisibility({ checkVisibilityCSS: true }) ? 'kept' : 'hidden',
                post.getAttribute(attribute) ?? '',
            ]),
        { selector: `:is(${postSelectors.join()})`, attribute: MARK_ATTRIBUTES.masked },
    );
}

/** Lists what the rules did to the page. Rules for JSON responses have nothing to match in a snapshot. */
export async function buildReport(
    { page, state, checkResults, redirectUrl }: SnapshotPage,
    options: CheckOptions,
): Promise<string> {
    const { rules, url } = options;
    const routeName = (rules.service === 'photo' ? matchPhotoRoute(rules, url) : matchVideoRoute(rules, url)).name;
    const unblockedResult = redirectUrl ? `redirected to ${redirectUrl}` : 'allowed';
    const failures = state.failingSettingKeys.map(settingKey => settingKey ?? '(no switch)');
    const postRows = rules.service === 'photo' ? await buildPostRows(page, rules.feed.postSelectors) : [];
    const tables = [
        [
            ['Rules', `${rules.service}, version ${rules.version}`],
            ['Route', `${routeName}, ${state.blockedBy ? `blocked by ${state.blockedBy}` : unblockedResult}`],
            ['Failing', failures.join(', ') || 'none'],
        ],
        [['RULE', 'KIND', 'SWITCH', 'MATCHES'], ...(await buildRuleRows(page, options, routeName))],
        [['CHECK', 'CAUSE', 'SWITCH', 'RESULT'], ...buildCheckRows(checkResults)],
        [['POST', 'RESULT', 'RULE'], ...postRows],
    ];
    return tables
        .filter(rows => rows.length > 1)
        .map(formatTable)
        .join('\n\n');
}
