import type { ReactElement, ReactNode } from 'react';

type ControlProps<Value> = { label: string; value: Value; onChange: (value: Value) => void };

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function ChoiceControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function NumberControl({ label, value, onChange }: ControlProps<number>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="number"
        required
        min={0}
        step="any"
        defaultValue={value}
        onChange={({ target }) => {
          if (target.validity.valid) onChange(target.valueAsNumber);
        }}
      />
    </label>
  );
}

export function ToggleControl({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
