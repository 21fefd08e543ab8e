import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../context/AppThemeContext';
import { DISABLED_OPACITY } from '../theme/metrics';
import { InfoRow, type InfoRowProps } from './InfoRow';

interface LinkRowProps extends Omit<InfoRowProps, 'trailing'> {
    onPress: () => void;
    /** False for a row that acts at once instead of opening something. */
    hasChevron?: boolean;
    disabled?: boolean;
    /** What screen readers say after the title. Defaults to `description`. */
    accessibilityHint?: string;
}

export function LinkRow({
    onPress,
    disabled = false,
    accessibilityHint,
    hasChevron = true,
    ...rowProps
}: LinkRowProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <TouchableRipple
            role="button"
            aria-label={rowProps.title}
            accessibilityHint={accessibilityHint ?? rowProps.description}
            disabled={disabled}
            onPress={() => onPress()}
            style={disabled && { opacity: DISABLED_OPACITY }}
        >
            <InfoRow {...rowProps} trailing={hasChevron && <ChevronRightIcon size={18} color={palette.mutedText} />} />
        </TouchableRipple>
    );
}
