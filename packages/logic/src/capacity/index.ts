export * from './capacity';
export * from './splitByCapacity';
