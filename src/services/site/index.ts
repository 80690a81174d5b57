export * from './refusals';
export * from './site';
export * from './siteClient';
