#controls {
  column-gap: 12px;
  column-width: 300px;
}

section {
  background: var(--surface);
  border-radius: 16px;
  break-inside: avoid;
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
}

h2 {
  font-size: 15px;
  margin: 0;
}

p {
  color: var(--text-secondary);
  margin: 0;
}

a {
  color: var(--primary);
}

output {
  border: 1px solid var(--border);
  border-radius: 10px;
  display: block;
  overflow-wrap: anywhere;
  padding: 8px 12px;
}

input {
  accent-color: var(--primary);
}

button {
  background: var(--primary-tint);
  border: 0;
  border-radius: 10px;
  color: var(--primary);
  cursor: pointer;
  font: inherit;
  font-weight: 600;
  padding: 8px 12px;
}

button::first-letter {
  text-transform: uppercase;
}

button:hover {
  box-shadow: inset 0 0 0 1px var(--primary);
}

button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
