export { findDuplicates } from './findDuplicates';
export { findOwnedLocations, type Inventory, type OwnedLocation } from './ownedLocations';
