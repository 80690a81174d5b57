import type { PhotoFiles } from '../../../src/platform';

export const browserPhotos = {} as PhotoFiles;
