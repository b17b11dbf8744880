import {requestEndpoints} from '@sanh/common/requests/endpoints';
import type {TenantRequest} from '@sanh/common/requests/models';
import {nextStatus, openStatuses} from '@sanh/common/requests/status';
import type {ReactElement, ReactNode} from 'react';
import {Page} from '../../../Components/layout/Page';
import {useMayCall} from '../../../Hooks/useSession';
import {AdvanceAction} from './AdvanceAction';
import {AssignAction} from './AssignAction';
import {Progress} from './Progress';
import {ReasonedAction} from './ReasonedAction';
import {ReopenOffer} from './ReopenOffer';
import {Summary} from './Summary';

interface Props {
  request: TenantRequest;
  onRefresh: () => unknown;
}

export function Overview({request, onRefresh}: Props): ReactElement {
  const {id, status, reopenUntil} = request;
  const manages = useMayCall(requestEndpoints.assign);
  const next = nextStatus[status];

  function mainAction(): ReactNode {
    if (!manages) {
      return reopenUntil && <ReopenOffer id={id} until={reopenUntil} />;
    }
    if (status === 'submitted') return <AssignAction request={request} />;
    return next && <AdvanceAction id={id} status={next} />;
  }

  function otherAction(): ReactNode {
    if (status === 'submitted') return <ReasonedAction kind="reject" id={id} />;
    return openStatuses.includes(status) && <AssignAction request={request} />;
  }

  return (
    <Page footer={mainAction()} onRefresh={onRefresh}>
      <Summary request={request} />
      <Progress events={request.timeline} />
      {manages && otherAction()}
    </Page>
  );
}
