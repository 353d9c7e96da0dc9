export const authSettingsShape = {};
