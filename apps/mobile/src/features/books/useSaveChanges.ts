export { useSaveChanges } from '../../hooks/useSaveChanges';
