export function getRequiredElement(id: string): HTMLElement {
    const element = document.getElementById(id);
    if (!element) {
        throw new Error(`The document has no element with id "${id}"`);
    }
    return element;
}
