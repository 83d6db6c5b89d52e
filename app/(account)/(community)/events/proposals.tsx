export { ProposalsScreen as default } from '@/components/events/ProposalsScreen';
