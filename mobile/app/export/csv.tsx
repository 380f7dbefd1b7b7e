export { CsvExportScreen as default } from '@/components/export/CsvExportScreen';
