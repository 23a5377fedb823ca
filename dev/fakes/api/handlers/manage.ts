import type {HttpHandler} from 'msw';

export const manageHandlers: HttpHandler[] = [];
