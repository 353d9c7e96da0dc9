export * from './hideDeletedContents';
export * from './mergeEdit';
export * from './parseFields';
export * from './stamps';
