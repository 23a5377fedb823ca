import type {HttpHandler} from 'msw';
import {createId} from '../builders';
import {API_BASE_URL, createHandler} from '../createHandler';

export const photosHandlers: HttpHandler[] = [
  createHandler('uploadPhoto', () => {
    const key = createId('photo');
    return {key, url: `${API_BASE_URL}/media/${key}`};
  }),
];
