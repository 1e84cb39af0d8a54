export { seatReviewer } from './reviewer';
