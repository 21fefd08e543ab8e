import 'react';

declare module 'react' {
    namespace JSX {
        /** The video site is built from custom elements. */
        interface IntrinsicElements {
            [tagName: `${string}-${string}`]: HTMLAttributes<HTMLElement> & Attributes;
        }
    }
}
