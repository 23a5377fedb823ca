export * from './builders';
export * from './collection';
export * from './createHandler';
export * from './FakeWebSocket';
export * from './requestBuilders';
export * from './responses';
export * from './server';
export * from './store';
