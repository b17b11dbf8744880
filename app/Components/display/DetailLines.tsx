import type {ReactElement} from 'react';
import {Typography} from './Typography';

/** Empty entries are left out, so a line can be conditional. */
export type Lines = readonly (string | false | null | undefined)[];

interface Props {
  lines?: Lines;
  numberOfLines?: number;
}

export function DetailLines({lines = [], numberOfLines}: Props): ReactElement {
  return (
    <>
      {lines.filter(Boolean).map((line, index) => (
        <Typography
          key={index}
          variant="caption"
          tone="muted"
          numberOfLines={numberOfLines}>
          {line}
        </Typography>
      ))}
    </>
  );
}
