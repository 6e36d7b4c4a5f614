export { default } from '@msd/eslint-config';
