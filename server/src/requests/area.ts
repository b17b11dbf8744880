import {requestEndpoints} from '@sanh/common/requests/endpoints';
import {routes, type Area} from '../platform/area';
import {listAssignees} from './handlers';
import {
  advanceRequest,
  assignRequest,
  rejectRequest,
  reopenRequest,
} from './moveRequest';
import {getRequest, listRequests, maySeePhoto} from './readRequests';
import {submitRequest} from './submitRequest';

export const requestsArea: Area = {
  routes: routes(requestEndpoints, {
    list: listRequests,
    get: getRequest,
    submit: submitRequest,
    assignees: listAssignees,
    assign: assignRequest,
    advance: advanceRequest,
    reject: rejectRequest,
    reopen: reopenRequest,
  }),
  fileGuards: {request: maySeePhoto},
};
