import { buildApp } from '../../dev/preview';

export default () => buildApp();
