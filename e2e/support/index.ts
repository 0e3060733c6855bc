export { defineScenes } from './defineScenes';
export { test } from './fixtures';
export { openApp } from './openApp';
export { openMenu } from './openMenu';
export * from './pickers';
export { expect } from '@playwright/test';
