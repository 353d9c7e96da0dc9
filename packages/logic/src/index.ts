export * from './bonuses';
export * from './capacity';
export * from './crashReports';
export * from './duplicates';
export * from './libraries';
export * from './listImport';
export * from './matching';
export * from './merge';
