export { default } from '@resident/server/testing/setup-embedded';
