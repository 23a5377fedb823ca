import {
  expect,
  type Page,
  type Request,
  type Route,
  type WebSocketRoute,
} from '@playwright/test';

/** Answers one GET call of the app. */
export type Responder = (route: Route, path: string) => Promise<void>;

const getPath = (request: Request) => new URL(request.url()).pathname;

export const passThrough: Responder = route => route.fallback();

/** Replaces the responses to a page's GET calls, and makes the app refetch without a reload. */
export class ApiInterceptor {
  responder = passThrough;
  isDroppingLiveEvents = false;
  private socket?: WebSocketRoute;
  private readonly pendingRequests = new Set<Request>();

  constructor(
    private readonly page: Page,
    private readonly ignoredPath?: RegExp,
  ) {}

  async install(): Promise<void> {
    const {page, pendingRequests} = this;
    page.on('request', request => pendingRequests.add(request));
    page.on('requestfinished', request => pendingRequests.delete(request));
    page.on('requestfailed', request => pendingRequests.delete(request));
    // A reload abandons requests without an event.
    page.on('domcontentloaded', () => pendingRequests.clear());

    await page.route('**/*', (route, request) =>
      request.resourceType() === 'xhr' && request.method() === 'GET'
        ? this.responder(route, getPath(request))
        : route.fallback(),
    );
    await page.routeWebSocket('**/events', socket => {
      const server = socket.connectToServer();
      server.onMessage(message => {
        const isHandshake = JSON.parse(String(message)).type === 'ready';
        if (isHandshake || !this.isDroppingLiveEvents) {
          socket.send(message);
        }
      });
      socket.onClose(() => {
        // A reconnection can open the next socket before this one reports its close.
        if (this.socket === socket) {
          this.socket = undefined;
        }
        server.close();
      });
      this.socket = socket;
    });
  }

  /** Sends the live event that invalidates every query. */
  async refetchWith(responder: Responder): Promise<void> {
    this.responder = responder;
    await expect.poll(() => this.socket).toBeDefined();
    const userResponse = this.page.waitForResponse('**/me');
    this.socket?.send(JSON.stringify({type: 'account_changed'}));
    await userResponse;
  }

  getPendingPaths(): string[] {
    return [...this.pendingRequests]
      .map(getPath)
      .filter(path => !this.ignoredPath?.test(path));
  }
}
