import type { TFunction } from 'i18next';
import { ApiError } from './client';

export function getErrorMessage(error: unknown, t: TFunction): string {
    if (error instanceof ApiError) {
        return Object.values(error.fieldErrors)[0]?.[0] ?? error.message;
    }
    return t('api.unreachable');
}
