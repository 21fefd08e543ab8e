:root {
    --accent: #4a5df9;
}

main:not(.viewer) {
    padding-bottom: 50px;
}

.top-bar {
    position: sticky;
    top: 0;
    z-index: 2;
    gap: 12px;
    height: 48px;
    border-bottom: 1px solid var(--border);
    background: var(--background);
}

.tab-bar {
    --avatar-size: 26px;
    position: fixed;
    inset: auto 0 0;
    z-index: 2;
    border-top: 1px solid var(--border);
    background: var(--background);

    > div {
        display: flex;
    }

    > div > div {
        flex: 1;
    }

    a {
        display: grid;
        place-items: center;
        height: 48px;
    }

    [aria-selected='false'] {
        color: var(--muted);
    }

    [aria-selected='true'] .icon {
        stroke-width: 2.4;
    }
}

.stories {
    --avatar-size: 54px;
    justify-content: space-between;
    gap: 2px;
    padding-top: 12px;
    font-size: 12px;
    list-style: none;
    text-align: center;

    li {
        position: relative;
    }

    canvas {
        position: absolute;
        left: 0;
        width: 64px;
        height: 64px;
        border-radius: 50%;
        background: linear-gradient(45deg, #22c1a5, var(--accent));
    }

    .avatar {
        position: relative;
        margin: 0 5px 8px;
        outline: 2.5px solid var(--background);
        translate: 0 5px;
    }

    span {
        display: block;
        padding-top: 5px;
    }
}

.viewer .progress {
    top: 0;
    background: #fff;
    animation-duration: 6s;
}

.post-media img {
    aspect-ratio: 6 / 5;
}

.post-media video {
    aspect-ratio: 4 / 5;
}

.ad-link {
    background: var(--accent);
    color: #fff;
    font-weight: 600;
}

.caption {
    display: grid;
    gap: 3px;
    padding: 0 14px 12px;
}

.suggested-users,
.demarcator {
    --avatar-size: 72px;
    border-block: 1px solid var(--border);
}

.user-row {
    --avatar-size: 52px;
    gap: 12px;
}

.profile-header {
    --avatar-size: 80px;
    gap: 16px;
    padding-top: 16px;
    line-height: 1.55;
}

[role='tablist'] {
    display: flex;

    a {
        display: grid;
        flex: 1;
        place-items: center;
        height: 44px;
        color: var(--muted);
    }

    [aria-selected='true'] {
        box-shadow: inset 0 -2px var(--text);
        color: var(--text);
    }
}

.tile-row {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 2px;
    margin-top: 2px;

    a {
        position: relative;
        display: block;
    }

    img,
    video {
        aspect-ratio: 3 / 4;
    }

    .icon {
        position: absolute;
        top: 6px;
        right: 6px;
        color: #fff;
    }
}

.chat {
    display: flex;
    flex-direction: column;
    height: 100dvh;
}

.chat-scroller {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
    overflow-y: auto;
}

.bubble {
    justify-self: start;
    max-width: 78%;
    overflow: hidden;
    border-radius: 18px;
    background: var(--surface);
    overflow-wrap: anywhere;

    p {
        padding: 9px 13px;
    }

    &.own {
        justify-self: end;
        background: var(--accent);
        color: #fff;
    }
}

.link-preview {
    width: 240px;

    img {
        aspect-ratio: 2;
    }
}

.shared-reel {
    position: relative;
    width: 156px;
    color: #fff;

    img {
        aspect-ratio: 9 / 15;
    }

    b {
        position: absolute;
        inset: 0 0 auto;
        padding: 10px 12px 20px;
        background: linear-gradient(#0007, transparent);
        font-size: 12px;
    }

    .icon {
        position: absolute;
        bottom: 10px;
        left: 10px;
    }
}

.composer {
    margin: 0 12px 12px;
    padding: 12px 16px;
    border-radius: 22px;
    background: var(--surface);

    [role='textbox'] {
        outline: 0;
    }

    [role='textbox']:empty::before {
        content: 'Message…';
        color: var(--muted);
    }

    button {
        color: light-dark(var(--accent), #95a1ff);
        font-weight: 600;
    }
}

.login {
    padding: 18vh 36px 0;
    text-align: center;

    h1 {
        margin-bottom: 20px;
        font-size: 34px;
    }

    .button {
        padding: 11px;
    }
}
