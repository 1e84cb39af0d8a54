export { PublicLinks } from './PublicLinks';
