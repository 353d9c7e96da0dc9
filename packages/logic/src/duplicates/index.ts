export { findDuplicates } from './findDuplicates';
export { findOwnedLocations, type Inventory } from './ownedLocations';
