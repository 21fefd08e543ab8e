import { useNavigation } from '@react-navigation/native';
import { createContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { HandoffRequest } from '../native/NativeBlocking';
import { createOpenTabAction } from '../navigation/routes';
import { useDependencies } from './DependenciesContext';

interface Handoff {
    /** The handoff that opened the app within the last `OFFER_DURATION_MS`. */
    recentRequest: HandoffRequest | null;
}

interface HandoffProviderProps {
    children: ReactNode;
}

const OFFER_DURATION_MS = 15_000;

const HandoffContext = createContext<Handoff | null>(null);

/** Renders nothing until it knows whether a handoff started the app, so that only the right tab loads. */
export function HandoffProvider({ children }: HandoffProviderProps): ReactElement | null {
    const { blocking } = useDependencies();
    const navigation = useNavigation();
    const [handoff, setHandoff] = useState<Handoff | null>(null);
    const hasHandedOff = useRef(false);

    useEffect(() => {
        void blocking.consumeHandoffRequest().then(recentRequest => setHandoff({ recentRequest }));
        const subscription = blocking.onHandoffRequested(async () => {
            const recentRequest = await blocking.consumeHandoffRequest();
            if (recentRequest) {
                setHandoff({ recentRequest });
                navigation.dispatch(createOpenTabAction(recentRequest.service));
            }
        });
        return () => subscription.remove();
    }, [blocking, navigation]);

    useEffect(() => {
        if (!handoff?.recentRequest) {
            return undefined;
        }
        hasHandedOff.current = true;
        const timer = setTimeout(() => setHandoff({ recentRequest: null }), OFFER_DURATION_MS);
        return () => clearTimeout(timer);
    }, [handoff]);

    // The installed app lies below ours, and would hand off again. Screens subscribe later, so they get Back first.
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            if (!hasHandedOff.current || navigation.canGoBack()) {
                return false;
            }
            blocking.openLauncher();
            return true;
        });
        return () => subscription.remove();
    }, [blocking, navigation]);

    return handoff && <HandoffContext value={handoff}>{children}</HandoffContext>;
}

export function useHandoff(): Handoff {
    return useRequiredContext(HandoffContext, 'HandoffContext');
}
