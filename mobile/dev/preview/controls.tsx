import type { PropsWithChildren, ReactElement } from 'react';
import './controls.css';

export function ControlGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section className="control-group" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SwitchControlProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchControl({ label, isChecked, onChange }: SwitchControlProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

interface SelectControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectControlProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({ target }) => {
          const option = options[target.selectedIndex];
          if (option) onChange(option.value);
        }}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
