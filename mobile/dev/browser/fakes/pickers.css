.compact-picker {
  position: relative;
  width: fit-content;
  padding: 6px 11px;
  border-radius: 8px;
  background: var(--system-fill);
  color: var(--system-label);
  font: calc(17px * min(var(--font-scale), 1.65)) / 1.3 var(--system-font);
  white-space: nowrap;
}

.compact-picker:focus-within {
  color: var(--system-blue);
}

.compact-picker input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
