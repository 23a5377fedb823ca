import type {HttpHandler} from 'msw';

export const contractsHandlers: HttpHandler[] = [];
