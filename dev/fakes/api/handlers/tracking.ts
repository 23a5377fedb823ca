import type {HttpHandler} from 'msw';

export const trackingHandlers: HttpHandler[] = [];
