export const sharingSettingsShape = {};
