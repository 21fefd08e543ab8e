import type { FailureLog } from './failureLog';

export interface EventChannel<Value = void> {
    /** An error in `listener` is recorded as the check `id`, and the other listeners still run. */
    addListener(id: string, listener: (value: Value) => void): void;
    emit(value: Value): void;
}

export function createEventChannel<Value = void>(failures: FailureLog): EventChannel<Value> {
    const listeners: ((value: Value) => void)[] = [];
    return {
        addListener(id, listener): void {
            listeners.push(failures.isolateCallback(id, listener));
        },
        emit(value): void {
            listeners.forEach(listener => listener(value));
        },
    };
}
