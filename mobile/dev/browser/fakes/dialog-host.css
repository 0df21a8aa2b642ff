.alert {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: var(--system-surface);
  color: var(--system-label);
  font: calc(17px * min(var(--font-scale), 1.65)) / 1.3 var(--system-font);
  text-align: center;
}

.alert::backdrop {
  background: rgb(0 0 0 / 35%);
}

.alert h2 {
  margin: 19px 16px 4px;
  font-size: 1em;
  font-weight: 600;
}

.alert p {
  margin: 0 16px 19px;
  font-size: 0.765em;
  white-space: pre-line;
}

/* The buttons stack when a label needs more than half of the width. */
.alert-actions {
  display: flex;
  flex-wrap: wrap-reverse;
}

.alert-actions button {
  flex: 1 0 auto;
  min-width: 50%;
  max-width: 100%;
  padding: 11px 8px;
  border: 0;
  outline: none;
  background: none;
  box-shadow:
    0 -0.5px var(--system-separator),
    -0.5px 0 var(--system-separator);
  color: var(--system-blue);
  font: inherit;
  cursor: pointer;
}

.alert-actions button:active,
.alert-actions button:focus-visible {
  background: var(--system-fill);
}

.alert-actions .alert-cancel {
  font-weight: 600;
}

.alert-actions .alert-destructive {
  color: var(--system-red);
}
