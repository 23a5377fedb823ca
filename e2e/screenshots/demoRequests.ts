import {api, type Account} from '../support';

/** Returns the deep link of the first demo request that `account` sees with `status` and `isMatch`. */
export async function findDemoRequestPath(
  {client}: Account,
  status: api.RequestStatus,
  isMatch: (serviceRequest: api.ServiceRequestSummary) => boolean = () => true,
): Promise<string> {
  const order = status === 'completed' ? 'latest' : 'schedule';
  const {data} = await api.listRequests({
    client,
    query: {status: [status], order, limit: 200},
  });
  const serviceRequest = data.items.find(isMatch);
  if (!serviceRequest) {
    throw new Error(`No demo request with status=${status} satisfies isMatch`);
  }
  return `/requests/${serviceRequest.id}`;
}
