summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
  padding: 8px 20px;
  border-radius: 20px;
  font-weight: 600;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: '';
  width: 8px;
  height: 8px;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}
[open] summary::after {
  transform: rotate(225deg);
}
details li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
  padding: 14px 20px 16px;
  border-top: 1px solid var(--line);
}
details .circle {
  width: 34px;
  height: 34px;
  font-size: 16px;
}
details strong {
  flex: 1;
  min-width: min-content;
  overflow-wrap: normal;
}
details p {
  width: 100%;
  color: var(--muted);
  font-size: 0.9375rem;
}

#messages li {
  display: grid;
  justify-items: start;
  gap: 4px;
  padding: 16px 48px 0 16px;
}
#messages p {
  padding: 10px 14px;
  border-radius: 18px 18px 18px 4px;
  background: var(--ground);
  white-space: pre-wrap;
}
#messages .own {
  justify-items: end;
  padding: 16px 16px 0 48px;
}
#messages .own p {
  border-radius: 18px 18px 4px;
  background: var(--brand-soft);
}

form {
  display: grid;
  gap: 10px;
  padding: 16px;
  scroll-margin-top: 40vh;
}
form > label,
legend {
  font-size: 0.9375rem;
  font-weight: 600;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  border: 0;
}
legend {
  margin-bottom: 8px;
}
fieldset label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 4px 18px 4px 14px;
  border: 1px solid var(--outline);
  border-radius: 24px;
}
fieldset label:has(:checked) {
  border-color: var(--ink);
  background: var(--brand-soft);
}
input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--ink);
}
textarea {
  width: 100%;
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
  resize: vertical;
}
::placeholder {
  color: var(--muted);
}
button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 20px;
  border: 0;
  border-radius: 28px;
  background: var(--brand);
  color: var(--on-brand);
  font: inherit;
  font-weight: 800;
  cursor: pointer;
}
button:active {
  filter: brightness(0.9);
}
