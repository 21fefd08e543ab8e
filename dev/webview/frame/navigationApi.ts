export interface NavigateEvent extends Event {
    navigationType: 'push' | 'replace' | 'reload' | 'traverse';
    destination: { url: string };
}

/** The part of the Navigation API used here, which TypeScript's DOM library lacks. */
interface Navigation {
    addEventListener(type: 'navigate', listener: (event: NavigateEvent) => void): void;
    addEventListener(type: 'currententrychange', listener: () => void): void;
}

declare const window: { navigation: Navigation };

export const { navigation } = window;
