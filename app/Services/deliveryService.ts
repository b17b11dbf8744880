import {deliveryEndpoints} from '@sanh/common/api/deliveryEndpoints';
import {queryOf, serverApi} from '../Redux/serverApi';

export const {useDeliveryQuery} = serverApi.injectEndpoints({
  endpoints: build => ({delivery: queryOf(build, deliveryEndpoints.get, [])}),
});
