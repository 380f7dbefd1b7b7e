import { shareAsync } from 'expo-sharing';

export interface Files {
  shareFile(uri: string): Promise<void>;
}

export function createExpoFiles(): Files {
  return { shareFile: shareAsync };
}
