/** A name that a site chose and a rule depends on. */
export interface RuleName {
    kind:
        | 'tag'
        | 'class'
        | 'id'
        | 'attribute'
        | 'attribute value'
        | 'attribute substring'
        | 'path'
        | 'label'
        | 'JSON key'
        | 'JSON value';
    text: string;
}

/** These make an element a link, a picture or a field, so a redesign cannot rename them. */
const FUNCTIONAL_TAGS = ['html', 'body', 'a', 'img', 'video', 'canvas', 'svg', 'path', 'input'];
const FUNCTIONAL_ATTRIBUTES = ['href', 'src', 'd'];

const ATTRIBUTE_SELECTOR_PATTERN =
    /\[(?<attribute>[\w-]+)(?:(?<operator>[~^$*]?=)(?<quote>['"]?)(?<value>.*?)\k<quote>(?: i)?)?\]/g;

function createNames(kind: RuleName['kind'], texts: string[] | null): RuleName[] {
    return (texts ?? []).map(text => ({ kind, text }));
}

function listPathNames(path: string) {
    return createNames('path', path.match(/(?<=\/)[\w-]+/g));
}

function listAttributeNames({ attribute = '', operator, value }: Record<string, string | undefined>) {
    const names = FUNCTIONAL_ATTRIBUTES.includes(attribute) ? [] : createNames('attribute', [attribute]);
    if (value === undefined) {
        return names;
    }
    const valueKind = operator === '=' ? 'attribute value' : 'attribute substring';
    return [...names, ...(value.startsWith('/') ? listPathNames(value) : createNames(valueKind, [value]))];
}

function listSelectorNames(selector: string) {
    const attributeMatches = [...selector.matchAll(ATTRIBUTE_SELECTOR_PATTERN)];
    const remainder = selector.replace(ATTRIBUTE_SELECTOR_PATTERN, '');
    const tags = createNames('tag', remainder.match(/(?<![\w.#:-])[a-z][\w-]*/g));
    return [
        ...tags.filter(tag => !FUNCTIONAL_TAGS.includes(tag.text)),
        ...createNames('class', remainder.match(/(?<=\.)[\w-]+/g)),
        ...createNames('id', remainder.match(/(?<=#)[\w-]+/g)),
        ...attributeMatches.flatMap(({ groups }) => listAttributeNames(groups!)),
    ];
}

/** Reads `text` by the name of the rule file's `field` that holds it. A field of no other kind holds selectors. */
function listFieldNames(field: string, text: string) {
    if (['id', 'name', 'service', 'settingKey', 'routes', 'exceptRoutes', 'mark'].includes(field)) {
        return [];
    }
    if (field === 'patterns') {
        return listPathNames(text);
    }
    if (/labels$/i.test(field)) {
        return createNames('label', [text]);
    }
    if (/(key|path)s?$/i.test(field)) {
        return createNames('JSON key', text.split('.'));
    }
    return /(values|sources|fixes)$/i.test(field) ? createNames('JSON value', [text]) : listSelectorNames(text);
}

function collectNames(value: unknown, field: string): RuleName[] {
    if (typeof value === 'string') {
        return listFieldNames(field, value);
    }
    if (Array.isArray(value)) {
        return value.flatMap(item => collectNames(item, field));
    }
    return Object.entries(value ?? {}).flatMap(([key, child]) => collectNames(child, key));
}

export function describeName({ kind, text }: RuleName) {
    return `${kind} ${text}`;
}

/** Returns each name in `rules`, which is a rule file or a part of one, once. */
export function listRuleNames(rules: object) {
    return [...new Map(collectNames(rules, '').map(name => [describeName(name), name])).values()];
}
