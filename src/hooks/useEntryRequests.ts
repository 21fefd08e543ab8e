import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { logError } from '../utils/logger';
import { createOpenTabAction } from '../utils/navigationActions';
import { useSharedText } from './useSharedText';

/**
 * Navigates for each handoff, incoming link and launcher shortcut. Returns false until it has handled the one that
 * started the app, so that only the requested tab loads.
 */
export function useEntryRequests(): boolean {
    const { blocking, links } = useDependencies();
    const navigation = useNavigation();
    const { openSharedText } = useSharedText();
    const [isReady, setIsReady] = useState(false);

    async function consumeHandoff(): Promise<void> {
        const handoff = await blocking.consumeHandoffRequest();
        if (handoff) {
            navigation.dispatch(createOpenTabAction(handoff.service, { type: 'handoff' }));
        }
    }

    async function consumeIntent(): Promise<void> {
        const intent = await links.consumeIncomingIntent();
        if (intent?.type === 'text') {
            openSharedText(intent.text, 'otherApp');
        } else if (intent?.type === 'messagesShortcut') {
            navigation.dispatch(createOpenTabAction('photo', { type: 'shortcut', startPage: 'messages' }));
        } else if (intent?.type === 'videoSearchShortcut') {
            navigation.dispatch(createOpenTabAction('video', { type: 'shortcut', startPage: 'search' }));
        }
    }

    const consumeRequests = useEffectEvent(async () => {
        await consumeHandoff().catch(error => logError('Blocking.consumeHandoffRequest failed.', error));
        await consumeIntent().catch(error => logError('Links.consumeIncomingIntent failed.', error));
    });

    useEffect(() => {
        const subscriptions = [
            blocking.onHandoffRequested(() => consumeRequests()),
            links.onIncomingIntent(() => consumeRequests()),
        ];
        void consumeRequests().then(() => setIsReady(true));
        return () => subscriptions.forEach(subscription => subscription.remove());
    }, [blocking, links]);

    return isReady;
}
