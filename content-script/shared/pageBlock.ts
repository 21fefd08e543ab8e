import type { SettingKey } from '../../src/filters/settings';
import { updatePageState } from './bridge';
import { pauseMedia } from './media';
import { createStyleToggle } from './stylesheet';

// `display: none` would lose the scroll position and the measured heights of the page underneath.
const setHidingStyleEnabled = createStyleToggle('body{opacity:0!important}body,body *{visibility:hidden!important}');
let isHidden = false;

export function isPageHidden(): boolean {
    return isHidden;
}

/** Hides and silences the whole page. The navigation guard shows it again at the next allowed URL. */
export function setPageHidden(shouldHide: boolean): void {
    isHidden = shouldHide;
    setHidingStyleEnabled(shouldHide);
    if (shouldHide) {
        pauseMedia();
    }
}

/** Hides the page until its URL changes, and has the app show its notice. */
export function blockPage(settingKey: SettingKey): void {
    setPageHidden(true);
    updatePageState({ blockedBy: settingKey });
}
