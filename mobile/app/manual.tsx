export { ManualEntryScreen as default } from '@/components/manual/ManualEntryScreen';
