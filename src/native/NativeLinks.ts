import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type IncomingIntent = {
    /** `text` stands for a shared text and for a tapped link. The other two are the launcher shortcuts. */
    type: 'text' | 'messagesShortcut' | 'videoSearchShortcut';
    /** At most the first 20,000 characters. Empty for a shortcut. */
    text: string;
};

/** For each site, whether Android sends its tapped links to Plainfeed. */
export type LinkHandling = { photo: boolean; video: boolean };

export interface Spec extends TurboModule {
    /** Returns the intent that brought the app to the foreground, once. Android's replays of it are ignored. */
    consumeIncomingIntent(): Promise<IncomingIntent | null>;
    getLinkHandling(): Promise<LinkHandling>;
    /** Opens the "Open by default" page of `packageName`, or Plainfeed's own when that is null. */
    openLinkSettings(packageName: string | null): void;
    /** Opens a web, `mailto:`, `tel:` or `sms:` URL in another app, never in Plainfeed. Rejects when there is none. */
    openExternalUrl(url: string): Promise<void>;
    /** Emitted when `consumeIncomingIntent` has a new intent. */
    readonly onIncomingIntent: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Links');
