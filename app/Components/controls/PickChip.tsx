import {useState, type ReactElement} from 'react';
import {FilterChip} from './FilterChip';
import type {Option} from './Option';
import type {GlyphName} from '../display/Glyph';
import {PickSheet} from '../forms/PickSheet';

interface Props {
  title: string;
  /** The choice that lifts this filter. */
  anyLabel: string;
  /** On the chip while nothing is chosen; the title by default. */
  placeholder?: string;
  icon?: GlyphName;
  options: readonly Option[];
  value?: string;
  onChange: (value?: string) => void;
}

export function PickChip({
  title,
  anyLabel,
  placeholder = title,
  icon,
  options,
  value,
  onChange,
}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);

  return (
    <>
      <FilterChip
        role="button"
        icon={icon}
        label={chosen?.label ?? placeholder}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickSheet<string | undefined>
          visible
          title={title}
          options={[{value: undefined, label: anyLabel}, ...options]}
          selected={[value]}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
