import AppWindowIcon from 'lucide-react-native/icons/app-window';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import SquarePlayIcon from 'lucide-react-native/icons/square-play';
import type { ReactElement } from 'react';
import { IconSquare } from './IconSquare';
import { LAUNCHER_ICON_SIZE } from './LauncherIcon';

const SECTION_ICONS = {
    messages: MessageCircleIcon,
    photo: ImageIcon,
    video: SquarePlayIcon,
    unclassified: AppWindowIcon,
};

interface SectionIconProps {
    sectionName: keyof typeof SECTION_ICONS;
}

/** Represents a part of Plainfeed in a list that also holds launcher icons. */
export function SectionIcon({ sectionName }: SectionIconProps): ReactElement {
    return <IconSquare icon={SECTION_ICONS[sectionName]} size={LAUNCHER_ICON_SIZE} />;
}
