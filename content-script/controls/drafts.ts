import type { PageContext } from '../shared/context/pageContext';
import { getPageKey } from '../shared/navigation/pageChanges';

/** A rich-text editor cancels `beforeinput` or `paste` and inserts the text itself, so no `input` follows. */
const EDIT_EVENTS = ['beforeinput', 'paste', 'input'];

const MULTILINE_FIELD_SELECTOR = 'textarea,[contenteditable]:not([contenteditable=false])';
const ANY_FIELD_SELECTOR = `${MULTILINE_FIELD_SELECTOR},input[type=text],input:not([type])`;
const SEARCH_SELECTOR = `[role=search],[role=searchbox],[enterkeyhint=search],[inputmode=search],
    [name*=search i],[name*=query i],input[aria-label*=search i],[placeholder*=search i]`;

/** On any other route, an `input` is a search or sign-in field that no attribute identifies. */
const ROUTES_WITH_SINGLE_LINE_DRAFTS = [
    'chat',
    'story',
    'post',
    'postDetails',
    'reel',
    'reelDetails',
    'watch',
    'short',
];

function isFieldEmpty(field: Element): boolean {
    return ('value' in field ? field.value : field.textContent) === '';
}

/** Calls `listener` after a script assigns a field's `value`, which causes neither an event nor a mutation. */
function interceptValueAssignment(listener: () => void): void {
    for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
        const setValue = Object.getOwnPropertyDescriptor(prototype, 'value')?.set;
        Object.defineProperty(prototype, 'value', {
            set(this: Element, value: string): void {
                setValue?.call(this, value);
                listener();
            },
        });
    }
}

/** Maintains `hasDraft`. It checks only whether the fields that the user has edited are empty. */
export function startDraftTracking({ route, state }: PageContext): void {
    const pageKeysByField = new Map<Element, string>();
    const observer = new MutationObserver(updateDraftState);

    function updateDraftState(): void {
        let hasDraft = false;
        for (const [field, pageKey] of pageKeysByField) {
            if (field.isConnected) {
                hasDraft ||= pageKey === getPageKey(route.current) && !isFieldEmpty(field);
            } else {
                pageKeysByField.delete(field);
            }
        }
        if (pageKeysByField.size === 0) {
            observer.disconnect();
        }
        state.update({ hasDraft });
    }

    function findDraftField(target: Element): Element | null {
        const { name } = route.current;
        if (name === 'signIn' || target.closest(SEARCH_SELECTOR)) {
            return null;
        }
        const field = target.closest(
            ROUTES_WITH_SINGLE_LINE_DRAFTS.includes(name) ? ANY_FIELD_SELECTOR : MULTILINE_FIELD_SELECTOR,
        );
        return field?.closest('form')?.querySelector('[type=password]') ? null : field;
    }

    function trackEditedField({ target }: Event): void {
        const field = target instanceof Element ? findDraftField(target) : null;
        if (field) {
            pageKeysByField.set(field, getPageKey(route.current));
            observer.observe(document, { subtree: true, childList: true, characterData: true });
            updateDraftState();
        }
    }

    EDIT_EVENTS.forEach(type => addEventListener(type, trackEditedField, true));
    // A form clears its fields after its `reset` event.
    addEventListener('reset', () => setTimeout(updateDraftState), true);
    interceptValueAssignment(updateDraftState);
    route.subscribe('drafts', updateDraftState);
}
