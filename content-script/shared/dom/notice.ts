interface NoticeAction {
    label: string;
    onPress: () => void;
}

export interface NoticeContent {
    text: string;
    actions?: NoticeAction[];
    /** The notice becomes its last child. Without it, the notice is fixed in the middle of the viewport. */
    parent?: Element | null;
}

/** A card that explains a page which the filters left empty. */
export interface Notice {
    /** Replaces the previous content. The document must have its `body`. */
    show(content: NoticeContent): void;
    hide(): void;
}

const BOX_STYLE = `padding: 14px; border: 1px solid #8886; border-radius: 14px; text-align: center;
    color-scheme: light dark; background: Canvas; color: CanvasText; font: inherit; font-size: 15px;`;
/** The bottom margin clears the site's fixed tab bar. */
const INLINE_CARD_STYLE = 'margin: 16px 16px 72px';
const FIXED_CARD_STYLE = 'position: fixed; inset: 40% 16px auto';
const BUTTON_STYLE = 'width: 100%; margin-top: 12px; font-weight: 600';

function createBox(tagName: string, text: string, style: string): HTMLElement {
    const box = document.createElement(tagName);
    box.style.cssText = BOX_STYLE + style;
    box.append(text);
    return box;
}

function createButton({ label, onPress }: NoticeAction): HTMLElement {
    const button = createBox('button', label, BUTTON_STYLE);
    button.addEventListener('click', onPress);
    return button;
}

export function createNotice(): Notice {
    let card: HTMLElement | undefined;
    return {
        show({ text, actions = [], parent }): void {
            card?.remove();
            card = createBox('div', text, parent ? INLINE_CARD_STYLE : FIXED_CARD_STYLE);
            card.role = 'status';
            card.append(...actions.map(createButton));
            (parent ?? document.body).append(card);
        },
        hide(): void {
            card?.remove();
        },
    };
}
