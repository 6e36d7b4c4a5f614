import type { ReactElement } from 'react';

import { SelectMenu } from '@msd/ui';

interface OptionMenuProps {
  label: string;
  /** The option that lifts the filter: "All forms". */
  all: string;
  options: { value: string; label?: string; count?: number }[] | undefined;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** A filter by one of the values in an answer. The chosen value stays listed even when nothing has it. */
export function OptionMenu({ label, all, options = [], value, onChange }: OptionMenuProps): ReactElement {
  const isListed = value === undefined || options.some((option) => option.value === value);
  const listed = isListed ? options : [{ value, count: 0 }, ...options];
  return (
    <SelectMenu
      label={label}
      placeholder={label}
      options={[{ value: undefined, label: all }, ...listed.map((option) => ({ label: option.value, ...option }))]}
      value={value}
      onChange={onChange}
    />
  );
}
