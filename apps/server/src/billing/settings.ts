export const billingSettingsShape = {};
