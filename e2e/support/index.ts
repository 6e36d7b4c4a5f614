export { expect } from '@playwright/test';

export { test } from './fixtures';
export { DASHBOARDS, expectAccessible, openSection, signIn } from './steps';
