export { PdfRangeScreen as default } from '@/components/export/PdfRangeScreen';
