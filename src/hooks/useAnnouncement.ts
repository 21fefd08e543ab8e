import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has TalkBack read `text` when it appears or changes, unless its screen is hidden. Android does not read a live region
 * that mounts with its text.
 */
export function useAnnouncement(text: string | undefined): void {
    const navigation = useContext(NavigationContext);

    useEffect(() => {
        if (text && (navigation?.isFocused() ?? true)) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text, navigation]);
}
