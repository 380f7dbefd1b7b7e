export { AboutTextScreen as default } from '@/components/about/AboutTextScreen';
