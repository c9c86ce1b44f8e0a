* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  scrollbar-width: thin;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

#root {
  display: grid;
  min-height: 100dvh;
}

h1 {
  font-size: clamp(1.6rem, 4vw, 2.25rem);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

small {
  font-size: 0.8125rem;
}

a {
  color: var(--accent);
  text-decoration: none;
}

button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

input,
textarea {
  width: 100%;
  min-height: 46px;
  padding: 11px 14px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--card);
  resize: none;
}

::placeholder {
  color: var(--placeholder);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

:is(input, textarea):focus-visible {
  outline-offset: -1px;
}

.quiet {
  color: var(--secondary);
  font-weight: 400;
}

.typed {
  white-space: pre-wrap;
}

.centred {
  align-self: center;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}

.width {
  width: 100%;
  max-width: 1240px;
  margin-inline: auto;
  padding-inline: 16px;
}

.frame,
main {
  display: flex;
  flex-direction: column;
}

main {
  flex: 1;
  gap: 16px;
  padding-block: 8px 40px;
}

header {
  border-bottom: 1px solid var(--hairline);
  background: var(--card);
}

header .width,
nav,
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
}

header .width {
  justify-content: space-between;
  padding-block: 12px;
}

nav {
  flex: none;
  gap: 8px;
}

.brand {
  color: inherit;
  line-height: 1.25;
}

.brand strong {
  font-size: 1.125rem;
}

.brand small {
  display: block;
}

.monogram {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--text);
  color: var(--card);
  font-size: 1.375rem;
  font-weight: 700;
  text-transform: uppercase;
}

footer {
  border-top: 1px solid var(--hairline);
}

address {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 24px;
  padding-block: 20px;
  font-style: normal;
}

address a {
  padding-block: 11px;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 46px;
  padding: 8px 18px;
  border-radius: 12px;
  background: var(--wash-accent);
  color: var(--accent);
  font-weight: 600;
}

.button.primary {
  background: var(--accent);
  color: var(--onAccent);
}

.button.square {
  padding: 12px;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  filter: brightness(0.88);
}

.button:disabled {
  opacity: 0.5;
  cursor: default;
}

.badge {
  padding: 3px 10px;
  border-radius: 99px;
  background: var(--wash-good);
  color: var(--good);
  font-size: 0.8125rem;
  font-weight: 600;
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
}

.field :is(label, p) {
  color: var(--secondary);
  font-size: 0.875rem;
}

.field p {
  color: var(--danger);
}

[aria-invalid='true'] {
  border-color: var(--danger);
}

.alert {
  display: flex;
  gap: 8px;
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--wash-danger);
  color: var(--danger);
  text-align: start;
}

.alert.waiting {
  background: var(--wash-waiting);
  color: var(--waiting);
}

.blank {
  display: grid;
  justify-items: center;
  gap: 10px;
  max-width: 440px;
  margin: auto;
  padding: 32px 16px;
  text-align: center;
}

.blank > .icon {
  width: 56px;
  height: 56px;
  color: var(--placeholder);
}

.spinner {
  width: 32px;
  height: 32px;
  margin: auto;
  border: 3px solid var(--hairline);
  border-top-color: var(--accent);
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (max-width: 760px) {
  nav .button {
    padding: 12px;
  }

  nav span {
    display: none;
  }
}
