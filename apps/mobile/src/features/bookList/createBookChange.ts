export { createBookChange } from '../books/createBookChange';
