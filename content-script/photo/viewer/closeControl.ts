import { findAll } from '../../shared/dom/tree';

// This is code and not rule data, because rule data must never cause a click.
const CLOSE_LABEL_PATTERN = /^(close|back|fermer|retour|cerrar|atrás|schließen|zurück|chiudi|fechar|voltar|×|✕)$/i;
const CORNER_SIZE_PX = 80;

function hasCloseLabel(button: Element): boolean {
    const name = button.ariaLabel ?? button.querySelector('svg')?.ariaLabel ?? button.textContent.trim();
    return CLOSE_LABEL_PATTERN.test(name);
}

/** In any left-to-right language, Back is the icon in the top left corner. */
function isCornerIcon(button: Element): boolean {
    const { right, bottom } = button.getBoundingClientRect();
    return button.matches(':has(svg)') && right < CORNER_SIZE_PX && bottom > 0 && bottom < CORNER_SIZE_PX;
}

export function findCloseControl(overlay: Element): HTMLElement | undefined {
    const buttons = findAll<HTMLElement>('button,[role=button]:not(svg,:has(video))', overlay);
    return buttons.find(hasCloseLabel) ?? buttons.find(isCornerIcon);
}
