import type { ReactElement } from 'react';
import { Typography } from '../Typography';

interface SectionErrorProps {
    message: string | undefined;
}

/** The error of a form section that holds no text field. The form's footer announces it. */
export function SectionError({ message }: SectionErrorProps): ReactElement | null {
    return message === undefined ? null : (
        <Typography variant="caption" color="danger">
            {message}
        </Typography>
    );
}
