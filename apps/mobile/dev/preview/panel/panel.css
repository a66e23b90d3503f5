body {
  margin: 0;
  background: #2b2d31;
  color: #e8e6e1;
  color-scheme: dark;
  accent-color: #e6b04e;
  font:
    14px/20px system-ui,
    sans-serif;
}

main {
  display: grid;
  grid-template: auto auto 1fr / 390px 390px 320px;
  gap: 0 24px;
  justify-content: safe center;
  padding: 16px;
}

iframe {
  position: sticky;
  top: 16px;
  grid-row: 1 / -1;
  width: 390px;
  height: clamp(568px, 100vh - 32px, 844px);
  border: 0;
}

aside,
section {
  grid-column: 3;
}

h1 {
  margin: 0;
  font-size: 18px;
}

h2 {
  display: flex;
  justify-content: space-between;
  margin: 12px 0 0;
  padding-top: 12px;
  border-top: 1px solid #45484e;
  font-size: inherit;
}

p,
ul,
.row {
  margin: 8px 0;
}

ul {
  padding: 0;
  list-style: none;
  columns: 2;
}

li,
output {
  user-select: all;
}

output {
  font: bold 20px/20px monospace;
}

a {
  color: #e6b04e;
  font-weight: normal;
}

button {
  padding: 4px 8px;
  border: 1px solid #63676f;
  background: none;
  font: inherit;
  cursor: pointer;
}

button:active {
  background: #45484e;
}

input[type='checkbox'] {
  margin: 0 6px 0 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.note {
  color: #b0aea8;
}
