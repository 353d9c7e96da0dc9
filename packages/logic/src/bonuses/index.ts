export * from './bonusLimits';
export * from './formatRemainingTime';
export * from './getSearchEndTime';
