import type {RequestEvent} from '@sanh/common/requests/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Timeline} from '../../../Components/display/Timeline';
import {Panel} from '../../../Components/layout/Panel';
import {Section} from '../../../Components/layout/Section';
import {useOperatorTime} from '../../../Hooks/useOperatorTime';
import {stepLooks} from '../looks';

interface Props {
  events: RequestEvent[];
}

export function Progress({events}: Props): ReactElement {
  const {t} = useTranslation();
  const {dateTime} = useOperatorTime();
  const steps = events.map(
    ({event, at, byName, assigneeName: name, reason}) => ({
      ...stepLooks[event],
      title: name
        ? t('requests.assignedTo', {name})
        : t(`requests.status.${event}`),
      lines: [
        `${dateTime(at)} · ${byName}`,
        reason && t('requests.reason', {reason}),
      ],
    }),
  );

  return (
    <Section title={t('requests.progress')}>
      <Panel>
        <Timeline steps={steps.reverse()} />
      </Panel>
    </Section>
  );
}
