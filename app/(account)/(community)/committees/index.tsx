export { CommitteesScreen as default } from '@/components/committees/CommitteesScreen';
