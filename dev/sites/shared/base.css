@font-face {
    font-family: Inter;
    src: url('../../../android/app/src/main/res/font/inter_regular.ttf');
}
@font-face {
    font-family: Inter;
    font-weight: 600 700;
    src: url('../../../android/app/src/main/res/font/inter_semibold.ttf');
}

:root {
    color-scheme: light dark;
    --background: light-dark(#fff, #0d0f12);
    --surface: light-dark(#f0f1f3, #24272c);
    --border: light-dark(#e2e3e6, #2a2d32);
    --text: light-dark(#111317, #f4f5f7);
    --muted: light-dark(#666b73, #a2a7b0);
}

* {
    box-sizing: border-box;
    margin: 0;
    scrollbar-width: none;
}

body {
    background: var(--background);
    color: var(--text);
    font:
        14px/1.35 Inter,
        sans-serif;
    user-select: none;
}

a,
button,
input {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-decoration: none;
}

button,
[role='button'],
[role='tab'] {
    cursor: pointer;
}

input {
    width: 100%;
    padding: 10px 14px;
    border-radius: 12px;
    outline: 0;
    background: var(--surface);
    font-size: 15px;
}

img,
video {
    display: block;
    width: 100%;
    object-fit: cover;
}

h1 {
    font-size: 20px;
    letter-spacing: -0.03em;
}

h2 {
    font-size: 17px;
}

h3 {
    font-size: 14px;
}

.row {
    display: flex;
    align-items: center;
    gap: 10px;
    padding: 8px 14px;
}

.stack {
    display: grid;
    gap: 10px;
    padding: 14px;
}

.centered {
    justify-items: center;
    padding: 32px 24px;
    text-align: center;
}

.grow {
    flex: 1;
    min-width: 0;
}

.muted {
    color: var(--muted);
    font-size: 12px;
}

.avatar {
    flex: none;
    width: var(--avatar-size, 34px);
    height: var(--avatar-size, 34px);
    border-radius: 50%;
}

.icon {
    display: block;
    width: 24px;
    height: 24px;
    fill: none;
    stroke: currentColor;
    stroke-width: 1.8;
    stroke-linecap: round;
    stroke-linejoin: round;
}

.icon-button {
    margin: -4px;
    padding: 8px;
}

.icon-button[aria-pressed='true'] .icon {
    fill: currentColor;
}

.heart-button[aria-pressed='true'] {
    color: #f0384f;
}

.button {
    padding: 7px 14px;
    border-radius: 9px;
    background: var(--surface);
    color: var(--text);
    font-weight: 600;
    text-align: center;
    white-space: nowrap;
}

.button.primary {
    background: var(--accent);
    color: #fff;
}

.viewer {
    position: fixed;
    inset: 0;
    z-index: 5;
    background: #000;
    color: #fff;

    > .row {
        position: absolute;
        inset: 0 0 auto;
        padding-block: 14px 28px;
        background: linear-gradient(#0008, transparent);
        z-index: 1;
    }
}

.snap-scroller {
    height: 100%;
    overflow-y: scroll;
    overscroll-behavior: contain;
    scroll-snap-type: y mandatory;
}

.slide {
    position: relative;
    height: 100%;
    scroll-snap-align: start;
    scroll-snap-stop: always;

    video {
        height: 100%;
    }

    .stack {
        position: absolute;
        inset: auto 0 0;
        padding-block: 48px 20px;
        background: linear-gradient(transparent, #000a);
    }

    .row {
        padding: 0;
    }
}

.progress {
    position: absolute;
    width: 0;
    height: 3px;
    animation: progress linear;
}

@keyframes progress {
    to {
        width: 100%;
    }
}
