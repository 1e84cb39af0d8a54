export { unanswered } from './queries';
