import { useState, type ReactNode } from 'react';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** A button that is disabled until its action has finished. */
export function PanelButton({
  label,
  onClick,
}: {
  label: string;
  onClick: () => unknown;
}): ReactNode {
  const [isRunning, setIsRunning] = useState(false);
  function handleClick(): void {
    setIsRunning(true);
    Promise.resolve(onClick())
      .catch(console.error)
      .finally(() => setIsRunning(false));
  }
  return (
    <button disabled={isRunning} onClick={handleClick}>
      {label}
    </button>
  );
}

interface PanelCheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function PanelCheckbox({
  label,
  isChecked,
  onChange,
}: PanelCheckboxProps): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface PanelSelectProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function PanelSelect<Value extends string>({
  label,
  values,
  selectedValue,
  onChange,
}: PanelSelectProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={selectedValue}
        onChange={event =>
          onChange(values[event.target.selectedIndex] ?? selectedValue)
        }
      >
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
