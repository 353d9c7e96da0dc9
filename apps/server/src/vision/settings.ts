export const visionSettingsShape = {};
