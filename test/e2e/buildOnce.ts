export { buildApp as default } from '../../dev/preview';
