@font-face {
    font-family: Inter;
    font-weight: 400;
    font-display: swap;
    src: url('fonts/Inter-Regular.woff2');
}

@font-face {
    font-family: Inter;
    font-weight: 600;
    font-display: swap;
    src: url('fonts/Inter-SemiBold.woff2');
}

:root {
    color-scheme: light dark;
    --background: #f6f5fa;
    --surface: #ffffff;
    --surface-variant: #efedf6;
    --outline: #e5e2ef;
    --text-high: #17141f;
    --text-medium: #57526a;
    --text-low: #6e6982;
    --brand: #5b21e6;
    --on-brand: #ffffff;
    --info: #0a66d6;
    --warning: #a85b00;
    --danger: #c92a47;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #0c0b10;
        --surface: #18161f;
        --surface-variant: #24212f;
        --outline: #292635;
        --text-high: #f4f2fa;
        --text-medium: #b4afc5;
        --text-low: #918ba6;
        --brand: #b79bff;
        --on-brand: #1a0b45;
        --info: #5db8ff;
        --warning: #ffbe55;
        --danger: #ff7085;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
}

:focus-visible {
    outline: 2px solid var(--brand);
    outline-offset: 2px;
}

body {
    max-width: 32rem;
    margin: 0 auto;
    padding: clamp(16px, 4vw, 56px) 16px;
    background: var(--background);
    color: var(--text-medium);
    font: 0.9375rem/1.45 Inter, system-ui, sans-serif;
    overflow-wrap: anywhere;
}

header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding: 24px 16px 24px 20px;
    border-radius: 22px;
    background: linear-gradient(to bottom left, #7b3ff5, #4517be, #1d0f5e);
    color: #ffffff;
}

header img {
    flex: none;
    width: min(30%, 132px);
    height: auto;
}

h1 {
    margin: 4px 0 14px;
    font-size: clamp(1.5rem, 7vw, 1.75rem);
    font-weight: 600;
    line-height: 1.15;
    letter-spacing: -0.03em;
}

h2,
label,
strong {
    color: var(--text-high);
    font-size: inherit;
    font-weight: 600;
}

.brand {
    color: #d9ccff;
    font-weight: 600;
}

.step {
    width: fit-content;
    padding: 4px 10px;
    border-radius: 1rem;
    background: rgb(255 255 255 / 14%);
    font-size: 0.6875rem;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
}

.card {
    margin-top: 12px;
    padding: 16px;
    border: 1px solid var(--outline);
    border-radius: 16px;
    background: var(--surface);
}

label {
    display: block;
    margin: 16px 0 6px;
}

input,
button {
    width: 100%;
    min-height: 52px;
    padding: 0 16px;
    border-radius: 14px;
    font-family: inherit;
    font-size: 1rem;
}

input {
    border: 1px solid var(--text-low);
    background: none;
    color: var(--text-high);
}

input:focus-visible {
    outline-offset: -1px;
}

input[aria-invalid] {
    border-color: var(--danger);
    outline-color: var(--danger);
}

#code {
    font-size: 1.5rem;
    font-weight: 600;
    letter-spacing: 0.3em;
    text-align: center;
}

.error {
    margin-top: 6px;
    color: var(--danger);
    font-size: 0.8125rem;
}

button {
    margin-top: 12px;
    border: 0;
    background: var(--brand);
    color: var(--on-brand);
    font-weight: 600;
    cursor: pointer;
}

button:active {
    opacity: 0.8;
}

.destructive {
    background: var(--danger);
}

.secondary {
    background: var(--surface-variant);
    color: var(--text-high);
}

a {
    display: block;
    margin: 8px 0 -8px;
    padding: 12px;
    color: var(--brand);
    font-weight: 600;
    text-align: center;
    text-decoration: none;
}

.topics {
    padding-block: 2px;
}

.topics li {
    display: flex;
    gap: 12px;
    padding: 14px 0;
}

.topics li + li {
    border-top: 1px solid var(--outline);
}

.topics p {
    font-size: 0.8125rem;
}

.topics svg {
    flex: none;
    width: 40px;
    height: 40px;
    padding: 9px;
    border-radius: 12px;
    background: color-mix(in srgb, currentColor 13%, transparent);
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
}

.danger {
    color: var(--danger);
}

.warning {
    color: var(--warning);
}

.info {
    color: var(--info);
}
