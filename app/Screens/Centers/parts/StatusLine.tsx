import type {ReactNode} from 'react';
import {Typography} from '../../../Components/display/Typography';
import type {Status} from './useWording';

interface Props {
  status?: Status;
}

export function StatusLine({status}: Props): ReactNode {
  if (!status) return null;
  return (
    <Typography variant="caption" tone="muted">
      <Typography variant="label" tone={status.tone}>
        {status.word}
      </Typography>
      {status.detail && ` · ${status.detail}`}
    </Typography>
  );
}
