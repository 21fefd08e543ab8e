@font-face {
    font-family: Inter;
    font-weight: 100 900;
    font-display: swap;
    src: url('inter.woff2') format('woff2');
}

/* The values of the app's src/theme/palette.ts, with its default accent. */
:root {
    --background: #f5f6f8;
    --surface: #ffffff;
    --border: #dde0e6;
    --control-border: #868c97;
    --text: #121418;
    --muted-text: #585e68;
    --accent: #1f5bd8;
    --on-accent: #ffffff;
    --success: #176f42;
    --danger: #b8252c;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #0c0d10;
        --surface: #15161a;
        --border: #2a2d34;
        --control-border: #676d78;
        --text: #edeef1;
        --muted-text: #9a9fa9;
        --accent: #5b97f7;
        --on-accent: #0c0d10;
        --success: #4cb87f;
        --danger: #f37377;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
}

body {
    background: var(--background);
    color: var(--text);
    font-family: Inter, system-ui, sans-serif;
    font-size: 15px;
    line-height: 1.45;
    overflow-wrap: anywhere;
}

main,
form {
    display: grid;
    gap: 16px;
}

header,
.field,
.actions {
    display: grid;
    gap: 6px;
}

main {
    max-width: 480px;
    margin: 0 auto;
    padding: 32px 16px;
}

h1 {
    font-size: 32px;
    line-height: 1.2;
    letter-spacing: -0.02em;
}

.app-name {
    color: var(--accent);
    font-size: 17px;
    font-weight: 700;
}

.subtitle,
.note {
    color: var(--muted-text);
}

.note,
.field-error,
label {
    font-size: 13px;
}

form {
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 14px;
    background: var(--surface);
}

label {
    font-weight: 600;
}

input {
    width: 100%;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid var(--control-border);
    border-radius: 10px;
    background: none;
    color: inherit;
    font: inherit;
    font-size: 17px;
}

:focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
}

input:focus-visible {
    outline-offset: -1px;
}

input[aria-invalid] {
    border-color: var(--danger);
    outline-color: var(--danger);
}

.field-error,
[role='alert'] {
    color: var(--danger);
}

[role='status'] {
    color: var(--success);
}

[role='alert'],
[role='status'] {
    padding: 12px;
    border-radius: 10px;
    background: color-mix(in srgb, currentColor 10%, transparent);
}

button,
a {
    display: grid;
    place-items: center;
    min-height: 48px;
    padding: 8px 16px;
    border: 0;
    border-radius: 10px;
    background: none;
    color: var(--accent);
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}

button:active,
a:active {
    opacity: 0.8;
    transform: scale(0.98);
}

.primary {
    background: var(--accent);
    color: var(--on-accent);
}

.danger {
    background: var(--danger);
    color: var(--on-accent);
}
