export { CastMethodScreen as default } from '@/components/casting/CastMethodScreen';
