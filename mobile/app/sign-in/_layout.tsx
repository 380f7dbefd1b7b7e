export { SignInNavigator as default } from '@/components/signIn/SignInNavigator';
