export const Viewfinder = (): null => null;
