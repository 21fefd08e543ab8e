import { useNavigation } from '@react-navigation/native';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { HandoffRequest } from '../native/NativeBlocking';
import { createOpenTabAction } from '../navigation/routes';
import { useDependencies } from './DependenciesContext';

interface Handoff {
    lastRequest: HandoffRequest | null;
    /** True for `OFFER_DURATION_MS` after a request whose handoff can be paused. */
    isPauseOffered: boolean;
}

interface HandoffProviderProps {
    children: ReactNode;
}

const OFFER_DURATION_MS = 15_000;

const HandoffContext = createContext<Handoff | null>(null);

function createHandoff(lastRequest: HandoffRequest | null): Handoff {
    return { lastRequest, isPauseOffered: lastRequest?.canPause ?? false };
}

/** Renders nothing until it knows whether a handoff started the app, so that only the right tab loads. */
export function HandoffProvider({ children }: HandoffProviderProps): ReactElement | null {
    const { blocking } = useDependencies();
    const navigation = useNavigation();
    const [handoff, setHandoff] = useState<Handoff | null>(null);

    useEffect(() => {
        void blocking.consumeHandoffRequest().then(request => setHandoff(createHandoff(request)));
        const subscription = blocking.onHandoffRequested(async () => {
            const request = await blocking.consumeHandoffRequest();
            if (request) {
                setHandoff(createHandoff(request));
                navigation.dispatch(createOpenTabAction(request.service));
            }
        });
        return () => subscription.remove();
    }, [blocking, navigation]);

    useEffect(() => {
        if (!handoff?.isPauseOffered) {
            return undefined;
        }
        const timer = setTimeout(() => setHandoff({ ...handoff, isPauseOffered: false }), OFFER_DURATION_MS);
        return () => clearTimeout(timer);
    }, [handoff]);

    return handoff && <HandoffContext value={handoff}>{children}</HandoffContext>;
}

export function useHandoff(): Handoff {
    return useRequiredContext(HandoffContext, 'HandoffContext');
}
