export { MainNavigator as default } from '@/components/shell/MainNavigator';
