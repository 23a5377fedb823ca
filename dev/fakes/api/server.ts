import {setupServer} from 'msw/native';
import {handlers} from './handlers';

/** The in-memory API. It stores and returns records, and contains no business rule. */
export const apiServer = setupServer(...handlers);
