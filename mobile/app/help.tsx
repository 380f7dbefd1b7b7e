export { HelpScreen as default } from '@/components/about/HelpScreen';
