import type { ReactElement } from 'react';

interface CheckboxProps {
  label: string;
  defaultChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, defaultChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={defaultChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
