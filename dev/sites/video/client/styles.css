:root {
    --accent: #0b7a75;
}

/* Custom elements are inline by default. */
:where(ytm-app, ytm-browse, ytm-search, ytm-watch, ytm-rich-grid-renderer, ytm-item-section-renderer, lazy-list),
:where(lazy-list, .rich-grid-renderer-contents, .rich-section-content, ytm-rich-item-renderer) > * {
    display: block;
}

.page-container {
    padding-block: 48px 52px;
}

ytm-mobile-topbar-renderer {
    position: fixed;
    inset: 0 0 auto;
    z-index: 4;
    background: var(--background);

    header {
        height: 48px;
    }
}

yt-searchbox {
    position: fixed;
    inset: 0;
    background: var(--background);

    button.row {
        gap: 18px;
        width: 100%;
        padding: 12px 18px;
    }
}

ytm-pivot-bar-renderer {
    position: fixed;
    inset: auto 0 0;
    z-index: 2;
    display: flex;
    border-top: 1px solid var(--border);
    background: var(--background);
}

ytm-pivot-bar-item-renderer {
    flex: 1;
}

.pivot-bar-item-tab {
    display: grid;
    justify-items: center;
    gap: 2px;
    padding: 6px 0 4px;
    color: var(--muted);
    font-size: 11px;

    &[aria-selected='true'] {
        color: var(--text);
        font-weight: 600;
    }
}

.shelf {
    gap: 8px;
    padding-block: 2px 12px;
    overflow-x: auto;
}

ytm-chip-cloud-chip-renderer.button {
    .icon {
        width: 19px;
        height: 19px;
    }

    &[aria-selected='true'] {
        background: var(--text);
        color: var(--background);
    }
}

.thumbnail {
    position: relative;
    display: block;

    img {
        aspect-ratio: 16 / 9;
    }
}

badge-shape {
    position: absolute;
    inset: auto 8px 8px auto;
    padding: 2px 5px;
    border-radius: 4px;
    background: #000b;
    color: #fff;
    font-size: 12px;
    font-weight: 600;
}

.card-details {
    align-items: start;
    padding-block: 10px 16px;
}

ytm-shorts-lockup-view-model {
    position: relative;
    flex: none;
    width: 156px;
    overflow: hidden;
    border-radius: 10px;

    img {
        aspect-ratio: 9 / 15;
    }

    h3 {
        position: absolute;
        inset: auto 0 0;
        padding: 24px 10px 10px;
        background: linear-gradient(transparent, #000a);
        color: #fff;
    }
}

ytm-backstage-post-thread-renderer,
.comments {
    margin: 6px 14px 18px;
    padding-block: 6px;
    border-radius: 12px;
    background: var(--surface);
}

.channel-header {
    --avatar-size: 64px;
}

yt-tab-shape {
    padding: 10px 6px;
    color: var(--muted);
    font-weight: 600;

    &[aria-selected='true'] {
        box-shadow: inset 0 -2px var(--text);
        color: var(--text);
    }
}

.watch-title {
    gap: 4px;
    padding-bottom: 4px;
}

.player-placeholder {
    aspect-ratio: 16 / 9;
}

#player-container-id:not(:empty) {
    position: fixed;
    inset: 48px 0 auto;
    z-index: 3;
    height: 56.25vw;
    background: #000;
    color: #fff;
}

#movie_player {
    height: 100%;

    video {
        height: 100%;
    }

    badge-shape {
        inset: 8px auto auto 8px;
    }

    .progress {
        bottom: 0;
        z-index: 1;
        background: #3fd6c6;
    }
}

#player-control-container {
    position: absolute;
    inset: auto 0 0;
    background: linear-gradient(transparent, #0009);
}

#player-endscreen-container {
    position: absolute;
    inset: 0 0 48px;
    background: #000b;
}

.ytwAutonavToggleButtonHost {
    padding: 5px 10px;
    border-radius: 14px;
    background: #0007;
    font-size: 12px;
    font-weight: 600;
}
