export { expect } from '@playwright/test';

export { test } from './fixtures';
export { expectAccessible, openSection, signIn } from './steps';
