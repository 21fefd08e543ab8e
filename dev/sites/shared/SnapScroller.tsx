import { useRef, type ReactElement, type ReactNode, type UIEvent } from 'react';

interface SnapScrollerProps {
    id?: string;
    children: ReactNode;
    onIndexChange?: (index: number) => void;
}

/** A vertical pager of full-height slides, for reels and Shorts. */
export function SnapScroller({ id, children, onIndexChange }: SnapScrollerProps): ReactElement {
    const indexRef = useRef(0);

    function handleScroll({ currentTarget }: UIEvent): void {
        const index = Math.round(currentTarget.scrollTop / innerHeight);
        if (index !== indexRef.current) {
            indexRef.current = index;
            onIndexChange?.(index);
        }
    }

    return (
        <div id={id} className="snap-scroller" onScroll={handleScroll}>
            {children}
        </div>
    );
}
