import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import type { Browser } from '../../hooks/browser/useBrowser';
import { ActionButton } from '../ActionButton';
import { ShareButton } from './ShareButton';
import { ToolbarFrame } from './ToolbarFrame';

interface ViewerToolbarProps {
    browser: Browser;
    closeLabel: string;
    onClose: () => void;
}

/** The toolbar above a video from a message. */
export function ViewerToolbar({ browser, closeLabel, onClose }: ViewerToolbarProps): ReactElement {
    return (
        <ToolbarFrame>
            <ActionButton icon={ArrowLeftIcon} label={closeLabel} emphasis="text" onPress={onClose} />
            <ShareButton browser={browser} />
        </ToolbarFrame>
    );
}
