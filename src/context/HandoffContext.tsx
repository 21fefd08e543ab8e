import { useNavigation } from '@react-navigation/native';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';
import type { HandoffRequest } from '../native/NativeBlocking';
import { createOpenTabAction } from '../constants/routes';
import { useDependencies } from './DependenciesContext';

interface Handoff {
    lastRequest: HandoffRequest | null;
}

interface HandoffProviderProps {
    children: ReactNode;
}

const HandoffContext = createContext<Handoff | null>(null);

function createHandoff(lastRequest: HandoffRequest | null): Handoff {
    return { lastRequest };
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

    return handoff && <HandoffContext value={handoff}>{children}</HandoffContext>;
}

export function useHandoff(): Handoff {
    return useRequiredContext(HandoffContext, 'HandoffContext');
}
