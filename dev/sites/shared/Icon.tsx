import type { ReactElement } from 'react';

const ICON_PATHS = {
    back: 'M15 4l-8 8 8 8',
    bookmark: 'M6 3h12v18l-6-5-6 5z',
    clip: 'M8 3h8a5 5 0 0 1 5 5v8a5 5 0 0 1-5 5H8a5 5 0 0 1-5-5V8a5 5 0 0 1 5-5zM10 8.5v7l6-3.5z',
    close: 'M5 5l14 14M19 5L5 19',
    comment: 'M20 16.2A9 9 0 1 0 16.2 20L21 21z',
    compass: 'M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0zM15.5 8.5l-2 5-5 2 2-5z',
    fullscreen: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
    grid: 'M3 3h18v18H3zM9 3v18M15 3v18M3 9h18M3 15h18',
    heart: 'M12 20.5C5 15.5 2.5 12.5 2.5 9A5 5 0 0 1 12 6.8 5 5 0 0 1 21.5 9c0 3.5-2.5 6.5-9.5 11.5z',
    home: 'M3 11l9-8 9 8v10h-6v-6H9v6H3z',
    library: 'M3 9h18v12H3zM5 6h14M8 3h8M10.5 12.5v5l4-2.5z',
    pause: 'M8 5v14M16 5v14',
    play: 'M7 4v16l13-8z',
    search: 'M3 10.5a7.5 7.5 0 1 0 15 0 7.5 7.5 0 0 0-15 0zM16 16l5 5',
    send: 'M21 3L3 10l7 4 4 7zM21 3L10 14',
    user: 'M8 8a4 4 0 1 0 8 0 4 4 0 0 0-8 0zM4 21c1-8 15-8 16 0',
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name, label }: { name: IconName; label?: string }): ReactElement {
    return (
        <svg className="icon" viewBox="0 0 24 24" role="img" aria-label={label} aria-hidden={!label}>
            <path d={ICON_PATHS[name]} />
        </svg>
    );
}
