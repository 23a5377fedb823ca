import type {HttpHandler} from 'msw';

export const photosHandlers: HttpHandler[] = [];
