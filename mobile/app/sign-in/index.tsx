export { EmailScreen as default } from '@/components/signIn/EmailScreen';
