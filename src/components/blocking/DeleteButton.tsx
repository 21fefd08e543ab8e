import { useState, type ReactElement } from 'react';
import { ActionButton } from '../ActionButton';
import { AppDialog } from '../AppDialog';

interface DeleteButtonProps {
    label: string;
    question: string;
    description: string;
    confirmLabel: string;
    /** Called after the dialog has closed, so that the settings lock can open its own. */
    onConfirm: () => void;
}

export function DeleteButton({
    label,
    question,
    description,
    confirmLabel,
    onConfirm,
}: DeleteButtonProps): ReactElement {
    const [isConfirming, setIsConfirming] = useState(false);

    function confirmDeletion(): void {
        setIsConfirming(false);
        onConfirm();
    }

    return (
        <>
            <ActionButton label={label} emphasis="danger" onPress={() => setIsConfirming(true)} />
            <AppDialog
                isVisible={isConfirming}
                title={question}
                description={description}
                onCancel={() => setIsConfirming(false)}
            >
                <ActionButton label={confirmLabel} emphasis="danger" onPress={confirmDeletion} />
            </AppDialog>
        </>
    );
}
