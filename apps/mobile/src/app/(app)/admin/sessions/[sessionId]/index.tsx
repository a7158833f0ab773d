export { SessionReviewScreen as default } from '../../../../../features/reviews/session-review-screen';
