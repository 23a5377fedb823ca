import type {HttpHandler} from 'msw';

export const dispatchHandlers: HttpHandler[] = [];
