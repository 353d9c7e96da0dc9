export * from './bonusLimits';
export * from './formatCountdown';
export * from './getSearchEndTime';
