@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("../inter.ttf");
}

/* The tokens repeat src/theme/, because the server is deployed without the app's source. */
:root {
  color-scheme: light dark;
  --brand: light-dark(#4a58db, #8e9cff);
  --on-brand: light-dark(#ffffff, #0e1322);
  --brand-tint: light-dark(#edf0ff, #262e55);
  --text: light-dark(#1f2a5c, #eef0ff);
  --secondary: light-dark(#5f688c, #9ea6c6);
  --secondary-tint: light-dark(#eceff8, #232a45);
  --screen: light-dark(#f4f6fc, #0e1322);
  --card: light-dark(#ffffff, #181e34);
  --border: 1px solid light-dark(#e2e7f5, #2a3253);
  --success: light-dark(#12794a, #4adb97);
  --success-tint: light-dark(#e6f6ee, #12301f);
  --warning: light-dark(#9a5700, #f7b043);
  --warning-tint: light-dark(#fff3df, #392a0e);
  --error: light-dark(#c4303a, #ff8085);
  --error-tint: light-dark(#fdebec, #3b171a);
  --info: light-dark(#0f6c95, #8fd3f0);
  --info-tint: light-dark(#e2f3fc, #16304a);
  --backdrop: light-dark(rgb(22 28 64 / 48%), rgb(0 0 0 / 62%));
  --gradient: linear-gradient(100deg, #4a58db, #5668e8 55%, #7fc4f2);
  --on-gradient: #ffffff;
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--screen);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 19px;
}

h2 {
  font-size: 15px;
  font-weight: 600;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

a {
  color: var(--brand);
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 1px;
}

button,
.button,
input,
select,
textarea {
  min-height: 44px;
  padding: 10px 12px;
  border: var(--border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

textarea {
  resize: vertical;
}

select {
  text-overflow: ellipsis;
}

::placeholder {
  color: var(--secondary);
}

button,
.button {
  flex-shrink: 0;
  padding-inline: 16px;
  border-color: transparent;
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.6;
}

button.secondary {
  background: var(--brand-tint);
  color: var(--brand);
}

button.danger,
.banner {
  background: var(--error-tint);
  color: var(--error);
}

kbd {
  padding: 2px 7px;
  border: var(--border);
  border-radius: 6px;
  background: var(--screen);
  font: inherit;
}

[popover] {
  max-width: 400px;
  margin: auto;
  color: inherit;
}

::backdrop {
  background: var(--backdrop);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row,
.facts > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.card {
  padding: 16px;
  border: var(--border);
  border-radius: 16px;
  background: var(--card);
}

.muted,
.field label {
  color: var(--secondary);
  font-size: 13px;
}

.text {
  white-space: pre-wrap;
}

.single-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.field {
  display: grid;
  gap: 4px;
}

.error {
  color: var(--error);
  font-size: 13px;
}

.error:empty {
  display: none;
}

.banner {
  padding: 10px 16px;
  font-size: 13px;
  font-weight: 500;
}

.card .banner {
  border-radius: 12px;
}

.facts {
  display: grid;
  gap: 10px;
  font-size: 13px;
}

.facts > div {
  align-items: baseline;
}

.facts dt {
  flex-shrink: 0;
  color: var(--secondary);
  font-weight: 400;
}

.facts dd {
  color: var(--text);
  font-weight: 500;
  text-align: right;
}

.stars {
  flex-shrink: 0;
  color: var(--warning);
}

.hero {
  display: grid;
  flex: 1;
  place-items: center;
  padding: 16px;
  background: var(--gradient);
}

.hero .card {
  gap: 16px;
  width: min(100%, 400px);
  padding: 24px;
  border-radius: 24px;
}
