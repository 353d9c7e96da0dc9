export * from './getShelfLocations';
export * from './groupBooksByShelf';
export * from './shelfOrder';
export * from './sortLibraries';
