export const UpgradeSheet = (): null => null;
