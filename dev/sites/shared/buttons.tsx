import { useState, type ReactElement } from 'react';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
    icon: IconName;
    label: string;
    isPressed?: boolean;
    onClick: () => void;
}

export function IconButton({ icon, label, isPressed, onClick }: IconButtonProps): ReactElement {
    return (
        <div role="button" className={`icon-button ${icon}-button`} aria-pressed={isPressed} onClick={onClick}>
            <Icon name={icon} label={label} />
        </div>
    );
}

export function BackButton(): ReactElement {
    return <IconButton icon="back" label="Back" onClick={() => history.back()} />;
}

export function IconToggle(props: Pick<IconButtonProps, 'icon' | 'label'>): ReactElement {
    const [isPressed, setIsPressed] = useState(false);
    return <IconButton {...props} isPressed={isPressed} onClick={() => setIsPressed(!isPressed)} />;
}

interface TextToggleProps {
    offLabel: string;
    onLabel: string;
    isInitiallyOn: boolean;
}

export function TextToggle({ offLabel, onLabel, isInitiallyOn }: TextToggleProps): ReactElement {
    const [isOn, setIsOn] = useState(isInitiallyOn);
    return (
        <div role="button" className={isOn ? 'button' : 'button primary'} onClick={() => setIsOn(!isOn)}>
            {isOn ? onLabel : offLabel}
        </div>
    );
}
