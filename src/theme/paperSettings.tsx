import ClockIcon from 'lucide-react-native/icons/clock';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import type { ProviderProps } from 'react-native-paper';

/** The app ships no icon font. Only the time picker requests icons by name: `keyboard-outline` and `clock-outline`. */
export const PAPER_SETTINGS: ProviderProps['settings'] = {
    icon: ({ name, color, size }) => {
        const Icon = name === 'keyboard-outline' ? KeyboardIcon : ClockIcon;
        return <Icon color={color} size={size} />;
    },
};
