import type { Files } from '@/services/files';

export function createPreviewFiles(): Files {
  return { shareFile: async (uri) => Object.assign(document.createElement('a'), { href: uri, download: '' }).click() };
}
