const MAX_CLICK_ATTEMPTS = 3;
/** The site updates a control asynchronously, and a second click before that would undo the first. */
const CLICK_RETRY_DELAY_MS = 1500;

/**
 * Returns a function that clicks the result of `findControl`, and retries until that is null. The selectors of
 * controls are code, because an imported rule file must not be able to click anything.
 */
export function createClicker(findControl: () => HTMLElement | null): () => void {
    let attemptCount = 0;
    let isWaiting = false;

    function clickControl(): void {
        const control = findControl();
        if (!control) {
            attemptCount = 0;
        } else if (!isWaiting && attemptCount < MAX_CLICK_ATTEMPTS) {
            attemptCount++;
            isWaiting = true;
            setTimeout(() => {
                isWaiting = false;
                clickControl();
            }, CLICK_RETRY_DELAY_MS);
            control.click();
        }
    }
    return clickControl;
}
