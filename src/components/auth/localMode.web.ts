export { TestAccountSheet } from './TestAccountSheet';
