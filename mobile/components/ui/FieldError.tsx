import type { ReactElement } from 'react';
import { useAnnouncement } from './announcements';
import { IconText } from './IconText';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <IconText role="alert" icon="alert" variant="explanation" color="accent">
      {message}
    </IconText>
  );
}
