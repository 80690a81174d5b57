export * from './auth';
export * from './limits';
export * from './media';
export * from './refusal';
export * from './sync';
