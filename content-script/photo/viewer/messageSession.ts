import type { RouteDecision } from '../../shared/navigation/routes';

/** Tracks the item that a message opened: from a chat in a tab, or as the item of the single-video viewer. */
export interface MessageSession {
    /** Has no side effects. */
    decideRoute(url: URL): RouteDecision;
    /** True if the current route is that item. */
    isOnAllowedItem(): boolean;
    /** True if the current route is that item, or an item that the user reached from it. */
    isOnItemFromMessage(): boolean;
    /** While `isLocked`, every other item returns to the chat, whether or not a rule blocks it. */
    setVideoLocked(isLocked: boolean): void;
    /** Leaves the current route for the chat. A repeated call has no effect. */
    returnToChat(): void;
}
