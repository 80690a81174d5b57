export const WebPage = (): null => null;
