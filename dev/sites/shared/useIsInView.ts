import { useEffect, useState, type RefObject } from 'react';

const MIN_VISIBLE_RATIO = 0.6;

export function useIsInView(elementRef: RefObject<Element | null>): boolean {
    const [isInView, setIsInView] = useState(false);
    useEffect(() => {
        const observer = new IntersectionObserver(
            entries => entries.forEach(entry => setIsInView(entry.intersectionRatio >= MIN_VISIBLE_RATIO)),
            { threshold: MIN_VISIBLE_RATIO },
        );
        if (elementRef.current) {
            observer.observe(elementRef.current);
        }
        return () => observer.disconnect();
    }, [elementRef]);
    return isInView;
}
