export * from './reading';
export * from './refusal';
export * from './selling';
