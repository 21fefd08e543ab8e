interface NoticeAction {
    label: string;
    onPress: () => void;
}

interface Notice {
    text: string;
    actions?: NoticeAction[];
    /** The notice becomes its last child. Without it, the notice floats in the middle of the viewport. */
    parent?: Element | null;
}

const BOX_STYLE =
    'padding:14px;border:1px solid #8886;border-radius:14px;text-align:center;' +
    'color-scheme:light dark;background:Canvas;color:CanvasText;font:inherit;font-size:15px;';

let latestCard: HTMLElement | undefined;

function createBox(tagName: string, text: string, style: string): HTMLElement {
    const box = document.createElement(tagName);
    box.style.cssText = BOX_STYLE + style;
    box.append(text);
    return box;
}

export function hideNotice(): void {
    latestCard?.remove();
}

/** Explains a page that the filters left empty. Replaces the previous notice. The page must have its `body`. */
export function showNotice({ text, actions = [], parent }: Notice): void {
    // The bottom margin clears the site's fixed tab bar.
    const card = createBox('div', text, parent ? 'margin:16px 16px 72px' : 'position:fixed;inset:40% 16px auto');
    card.role = 'status';
    for (const { label, onPress } of actions) {
        card.appendChild(createBox('button', label, 'width:100%;margin-top:12px;font-weight:600')).onclick = onPress;
    }
    hideNotice();
    latestCard = card;
    (parent ?? document.body).append(card);
}
