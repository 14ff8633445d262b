@font-face {
  font-family: "Bricolage Grotesque";
  font-weight: 700;
  font-display: swap;
  src: url("/assets/title.woff2") format("woff2");
}

:root {
  color-scheme: light dark;
  --background: #fbf7f2;
  --surface: #ffffff;
  --border: #e7ded5;
  --text: #21161f;
  --text-muted: #6a5c68;
  --accent: #ffb43a;
  --on-accent: #21161f;
  --accent-text: #9a4a00;
  --danger: #be2331;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #17111c;
    --surface: #241b2b;
    --border: #3a2e44;
    --text: #f7f1ec;
    --text-muted: #b5a8ba;
    --accent-text: #ffb43a;
    --danger: #ff8585;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

body {
  max-width: 560px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
h1 {
  font-family: "Bricolage Grotesque", system-ui, sans-serif;
  font-weight: 700;
  line-height: 1.2;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.25rem;
}

h1 {
  font-size: 1.75rem;
}

main,
form {
  display: grid;
  gap: 16px;
}

main {
  margin: 32px 0;
}

footer {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

footer,
small {
  font-size: 0.8125rem;
}

footer,
.muted {
  color: var(--text-muted);
}

a {
  color: var(--accent-text);
}

a[aria-current="true"] {
  color: var(--text);
  text-decoration: none;
}

.links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
}

.links a {
  line-height: 48px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

ul.card {
  padding-left: 32px;
}

li + li {
  margin-top: 8px;
}

.error {
  border-color: var(--danger);
  color: var(--danger);
  font-weight: 600;
}

.field {
  display: grid;
  gap: 4px;
}

.field label {
  font-weight: 600;
}

.field input,
.field select {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--text-muted);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}

button {
  min-height: 56px;
  border: 0;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button.danger {
  background: var(--danger);
  color: var(--background);
}

/* The page of an access link */

.entry-code {
  display: grid;
  justify-items: center;
  gap: 12px;
  text-align: center;
}

.entry-code div {
  width: min(100%, 280px);
}

.entry-code svg {
  display: block;
  border-radius: 10px;
}

.warning {
  color: var(--accent-text);
  font-weight: 600;
}

.phone {
  white-space: nowrap;
}

.document {
  display: grid;
  gap: 12px;
}

.document h2 {
  font:
    700 1.25rem/1.2 "Bricolage Grotesque",
    system-ui,
    sans-serif;
}

.document h3 {
  font-size: 1rem;
  font-weight: 600;
}

.document h3 + p,
.document dt {
  color: var(--text-muted);
}

.document .block + .block {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.document dl div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  padding: 2px 0;
}

.document dd,
.document code {
  font-variant-numeric: tabular-nums;
  -webkit-user-select: all;
  user-select: all;
}

.document code {
  font-size: 1.125rem;
}

.document .strong dd,
.document code {
  font-weight: 700;
}

.document details + details {
  border-top: 1px solid var(--border);
}

.document details[open] {
  padding-bottom: 16px;
}

.document summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}

.document summary::-webkit-details-marker {
  display: none;
}

.document summary span {
  flex: 1;
}

.document summary::after {
  content: "";
  margin-right: 4px;
  padding: 3px;
  border: solid var(--text-muted);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

.document [open] > summary {
  color: var(--accent-text);
}

.document [open] > summary::after {
  rotate: 225deg;
}

.app-link {
  display: grid;
  place-items: center;
  min-height: 56px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;
}
