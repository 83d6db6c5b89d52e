export { ReviewCard as ReportableReview } from '@/components/reviews/ReviewCard';
