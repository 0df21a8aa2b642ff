.control-group {
  padding: 16px 20px 12px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 6px 24px rgb(31 33 64 / 7%);
}

.control-group h2 {
  margin: 0 0 4px;
  color: var(--text-muted);
  font:
    12px Figtree_600SemiBold,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.control-group label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
}

.control-group output:not(:empty) {
  display: block;
  margin: 4px 0;
  color: var(--text-muted);
  font-size: 13px;
}

.control-group :is(label, input, select, button) {
  cursor: pointer;
}

.control-group select {
  width: 118px;
  height: 34px;
  padding-left: 8px;
  border: 0;
  border-right: 8px solid transparent;
  border-radius: 10px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}

.control-group [role='switch'] {
  width: 46px;
  height: 28px;
  margin: 0;
  border-radius: 14px;
  appearance: none;
  background: radial-gradient(circle, var(--surface) 11px, transparent 12px) left / 28px no-repeat;
  background-color: light-dark(#c9c6cf, #565a80);
  transition: background 150ms;
}

.control-group [role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 4px 0;
}

.button-row button {
  flex: 1;
  height: 38px;
  padding: 0 16px;
  border: 0;
  border-radius: 19px;
  background: var(--primary-soft);
  color: var(--primary);
  font:
    15px Figtree_600SemiBold,
    sans-serif;
  white-space: nowrap;
}

.button-row button:is(:active, :disabled) {
  opacity: 0.6;
}
