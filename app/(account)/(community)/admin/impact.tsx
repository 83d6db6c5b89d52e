export { ImpactScreen as default } from '@/components/impact/ImpactScreen';
