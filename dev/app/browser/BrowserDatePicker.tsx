import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/services/device/date-picker';

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { mode, value, label, doneLabel, scheme, onChange, onClose } = props;

  function finish(): void {
    onChange(value);
    onClose();
  }

  return (
    <div style={{ display: 'flex', flexWrap: 'wrap', gap: 8, colorScheme: scheme }}>
      <input
        type={mode}
        aria-label={label}
        defaultValue={value}
        onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        min={mode === 'date' ? '1900-01-01' : undefined}
        max={mode === 'date' ? '2199-12-31' : undefined}
        style={{ flex: 1, padding: 10, fontSize: 16 }}
      />
      <button onClick={finish} style={{ padding: 10, fontSize: 16 }}>
        {doneLabel}
      </button>
    </div>
  );
}
