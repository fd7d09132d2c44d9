import { useState, type ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  /** Replaces the number of a step with a check mark. */
  isComplete?: boolean;
  children: ReactNode;
}

export function PanelSection({
  title,
  isComplete,
  children,
}: PanelSectionProps): ReactNode {
  return (
    <section aria-label={title}>
      <h2 className={isComplete ? 'complete' : undefined}>{title}</h2>
      {children}
    </section>
  );
}

interface PanelButtonProps {
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onClick: () => unknown;
}

/** A button that is disabled until its action has finished. */
export function PanelButton({
  label,
  isPrimary,
  isDisabled,
  onClick,
}: PanelButtonProps): ReactNode {
  const [isRunning, setIsRunning] = useState(false);
  function handleClick(): void {
    setIsRunning(true);
    Promise.resolve(onClick())
      .catch(console.error)
      .finally(() => setIsRunning(false));
  }
  return (
    <button
      className={isPrimary ? 'primary' : undefined}
      disabled={isRunning || isDisabled}
      onClick={handleClick}
    >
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
    <label className="checkbox">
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
    <label className="field">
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
