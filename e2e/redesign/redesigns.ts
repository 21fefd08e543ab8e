import type { RuleFile } from '../../src/filters/ruleSchema';
import { SETTING_KEYS, type SettingKey } from '../../src/filters/settings';
import { describeName, listRuleNames, type RuleName } from './ruleNames';
import type { TestPage } from './testPage';

export interface Redesign {
    description: string;
    page: TestPage;
}

/** Excludes the attributes of `markTarget`. */
const ATTRIBUTE_VALUE_SCOPE = /(?<!data-target=|data-item=)(?<==)"[^"]*/g;

/** The parts of HTML or JSON in which each kind of name is replaced. */
const SCOPES: Record<RuleName['kind'], RegExp> = {
    tag: /<\/?[\w-]+/g,
    class: /(?<= class=")[^"]*/g,
    id: /(?<= id=")[^"]*/g,
    attribute: / [\w-]+="/g,
    'attribute value': ATTRIBUTE_VALUE_SCOPE,
    'attribute substring': ATTRIBUTE_VALUE_SCOPE,
    path: /(?:^|")(?:\/|https:)[^"]*/g,
    label: />[^<]+</g,
    'JSON key': /"\w+":/g,
    'JSON value': /":"[^"]*/g,
};

/** A rule can match these by a prefix, suffix or substring. */
const PARTIAL_KINDS: RuleName['kind'][] = ['attribute substring', 'JSON value'];
/** A site derives its element names from its JSON keys, so it renames these together. */
const CODE_KINDS: RuleName['kind'][] = ['tag', 'class', 'id', 'JSON key'];
const CHECK_FIELDS = ['requiredElements', 'expectedMatches', 'leakChecks'];

/** Reverses `text` after a prefix, so that each name has its own replacement and a label gains no digit. */
function createReplacement(text: string) {
    return `new${[...text].reverse().join('')}`;
}

function replaceName(source: string, { kind, text }: RuleName) {
    if (!source.includes(text)) {
        return source;
    }
    const escapedText = text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    const pattern = new RegExp(PARTIAL_KINDS.includes(kind) ? escapedText : `(?<![\\w-])${escapedText}(?![\\w-])`, 'g');
    return source.replace(SCOPES[kind], scope => scope.replace(pattern, createReplacement(text)));
}

function createRedesign(page: TestPage, description: string, names: RuleName[]): Redesign {
    return {
        description,
        page: {
            ...page,
            path: names.reduce(replaceName, page.path),
            html: names.reduce(replaceName, page.html),
            responseJson: page.responseJson && names.reduce(replaceName, page.responseJson),
        },
    };
}

/** Returns the rules that hide or prune for `settingKey`, at any depth of `value`. */
function findFilterRules(value: unknown, settingKey: SettingKey): object[] {
    if (typeof value !== 'object' || value === null) {
        return [];
    }
    const isRule = 'settingKey' in value && value.settingKey === settingKey;
    const children = Object.entries(value).filter(([field]) => !CHECK_FIELDS.includes(field));
    return isRule ? [value] : children.flatMap(([, child]) => findFilterRules(child, settingKey));
}

/** Returns `page` with each name of `rules` replaced alone, and with each switch's elements and keys replaced together. */
export function listRedesigns(page: TestPage, rules: RuleFile): Redesign[] {
    const singleRedesigns = listRuleNames(rules).map(name => createRedesign(page, describeName(name), [name]));
    const combinedRedesigns = SETTING_KEYS.filter(settingKey => page.html.includes(settingKey)).map(settingKey => {
        const names = listRuleNames(findFilterRules(rules, settingKey)).filter(name => CODE_KINDS.includes(name.kind));
        return createRedesign(page, `all elements and keys of ${settingKey}`, names);
    });
    return [...singleRedesigns, ...combinedRedesigns].filter(
        ({ page: { path, html, responseJson } }) =>
            path !== page.path || html !== page.html || responseJson !== page.responseJson,
    );
}
