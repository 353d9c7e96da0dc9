export const adsSettingsShape = {};
