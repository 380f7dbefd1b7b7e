export { RecoveryScreen as ErrorBoundary } from '@/components/shell/RecoveryScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';

/** A screen opened by a link has the Diary beneath it. */
export const unstable_settings = { anchor: '(main)' };
