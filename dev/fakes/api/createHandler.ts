import {
  http,
  HttpResponse,
  type HttpHandler,
  type RequestHandlerOptions,
} from 'msw';
import openApiDocument from '../../../server/openapi.json';
import type * as sdk from '../../../src/services/api/generated/sdk.gen';
import {createCollection} from './collection';
import {createNetworkError} from './responses';
import {store} from './store';

type Sdk = typeof sdk;
export type OperationName = keyof Sdk;
type OperationOptions<Name extends OperationName> = NonNullable<
  Parameters<Sdk[Name]>[0]
>;
type OperationResult<Name extends OperationName> = Extract<
  Awaited<ReturnType<Sdk[Name]>>,
  {statusText: string}
>['data'];

export interface ApiCall<Name extends OperationName = OperationName> {
  operationName: Name;
  path: OperationOptions<Name>['path'];
  body: OperationOptions<Name>['body'];
  query: URLSearchParams;
  headers: Headers;
}

type MaybePromise<Value> = Value | Promise<Value>;

export type Resolver<Name extends OperationName> = (
  call: ApiCall<Name>,
) => MaybePromise<OperationResult<Name> | Response>;

export const apiCalls = createCollection<ApiCall>();

const ROUTES = Object.fromEntries(
  Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.entries<{operationId: string}>(operations).map(
      ([method, {operationId}]) => [
        operationId.replace(/_(.)/g, (_match, letter: string) =>
          letter.toUpperCase(),
        ),
        {
          method: method as keyof typeof http,
          path: path.replace(/{(\w+)}/g, ':$1'),
        },
      ],
    ),
  ),
);

export const API_BASE_URL = 'http://api.coolside.test';

/** Handles the route of the generated API function `operationName`, with that function's types. */
export function createHandler<Name extends OperationName>(
  operationName: Name,
  resolve: Resolver<Name>,
  options?: RequestHandlerOptions,
): HttpHandler {
  const {method, path} = ROUTES[operationName];

  return http[method](
    API_BASE_URL + path,
    async ({request, params}) => {
      if (!store.isReachable) {
        return createNetworkError();
      }
      const hasJsonBody =
        request.headers.get('Content-Type') === 'application/json';
      const call = {
        operationName,
        path: {...params},
        body: hasJsonBody ? await request.json() : undefined,
        query: new URL(request.url).searchParams,
        headers: request.headers,
      } as ApiCall<Name>;
      apiCalls.push(call);

      const result: unknown = await resolve(call);
      if (result instanceof Response) {
        return result;
      }
      return result === undefined
        ? new HttpResponse(null, {status: 204})
        : HttpResponse.json(result);
    },
    options,
  );
}
