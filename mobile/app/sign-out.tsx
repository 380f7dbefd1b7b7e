export { SignOutScreen as default } from '@/components/account/SignOutScreen';
