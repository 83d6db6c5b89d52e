export { DirectoryScreen as default } from '@/components/members/DirectoryScreen';
