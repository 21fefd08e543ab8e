import { useNavigation } from '@react-navigation/native';
import { useDependencies } from '../../context/DependenciesContext';
import { createOpenTabAction } from '../../utils/navigationActions';
import type { BackStep } from './backSteps';
import type { Browser } from './useBrowser';

/** Returns a function that carries out the result of `getBackSteps`. */
export function useBackSteps(browser: Browser): (steps: BackStep[]) => void {
    const { blocking } = useDependencies();
    const navigation = useNavigation();

    function runStep(step: BackStep): void {
        switch (step) {
            case 'goBackInHistory':
                return browser.goBack();
            case 'closeScreen':
                return navigation.goBack();
            case 'openOtherTab':
                browser.dispatch({ type: 'returnedToLinkSource' });
                return navigation.dispatch(createOpenTabAction(browser.service === 'photo' ? 'video' : 'photo'));
            case 'leaveApp':
                browser.dispatch({ type: 'returnedToLinkSource' });
                return blocking.leaveApp();
            default:
                return browser.sendCommand(step);
        }
    }

    return steps => {
        // A second tap or swipe can arrive while the screen is closing.
        if (navigation.isFocused()) {
            steps.forEach(runStep);
        }
    };
}
