import type {HttpHandler} from 'msw';

export const extraChargesHandlers: HttpHandler[] = [];
