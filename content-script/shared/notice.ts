export interface NoticeAction {
    label: string;
    onPress: () => void;
}

export interface Notice {
    text: string;
    actions?: NoticeAction[];
    /** The notice becomes its last child. Without it, the notice floats in the middle of the viewport. */
    parent?: Element | null;
}

const CARD_STYLE =
    'box-sizing:border-box;margin:16px;padding:16px;border:1px solid #8884;border-radius:14px;text-align:center;' +
    'color-scheme:light dark;background:Canvas;color:CanvasText;font:15px/1.4 system-ui,sans-serif;';
const FLOATING_STYLE = 'position:fixed;inset:40% 0 auto';
const BUTTON_STYLE =
    'display:block;width:100%;min-height:48px;margin-top:12px;border:1px solid #8886;border-radius:10px;' +
    'background:none;color:inherit;font:inherit;font-weight:600;text-align:center';

let card: HTMLElement | null = null;

export function hideNotice(): void {
    card?.remove();
    card = null;
}

/** Explains a page that the filters left empty. Replaces the previous notice. */
export function showNotice({ text, actions = [], parent }: Notice): void {
    hideNotice();
    const newCard = document.createElement('div');
    card = newCard;
    newCard.setAttribute('role', 'status');
    newCard.style.cssText = parent ? CARD_STYLE : CARD_STYLE + FLOATING_STYLE;
    newCard.textContent = text;
    for (const { label, onPress } of actions) {
        const button = newCard.appendChild(document.createElement('button'));
        button.style.cssText = BUTTON_STYLE;
        button.textContent = label;
        button.addEventListener('click', onPress);
    }

    function attachCard(): void {
        if (card === newCard) {
            (parent ?? document.body).append(newCard);
        }
    }
    if (document.body) {
        attachCard();
    } else {
        document.addEventListener('DOMContentLoaded', attachCard);
    }
}
