import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Modal, ScrollView } from 'react-native';
import { Button, Card, ThemedText } from '@/components/ui';
import type { ConfirmationRequest, Dialogs } from '@/services/dialogs';
import { ColorSchemeContext, createThemedStyles, spacing } from '@/theme';

interface ConfirmationDialogProps extends ConfirmationRequest {
  onClose(isConfirmed: boolean): void;
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: ConfirmationDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={title} onRequestClose={() => onClose(false)}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <Card style={styles.dialog}>
          <ThemedText role="heading" variant="section" isCentered>
            {title}
          </ThemedText>
          <ThemedText variant="explanation" color="secondaryText" isCentered style={styles.message}>
            {message}
          </ThemedText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onClose(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

export const previewDialogs: Dialogs = {
  requestConfirmation: (request) =>
    new Promise((resolve) => {
      const root = createRoot(document.createElement('div'));
      function closeDialog(isConfirmed: boolean): void {
        root.unmount();
        resolve(isConfirmed);
      }
      root.render(
        <ColorSchemeContext value={document.body.style.colorScheme === 'dark' ? 'dark' : 'light'}>
          <ConfirmationDialog {...request} onClose={closeDialog} />
        </ColorSchemeContext>,
      );
    }),
};

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 330, gap: spacing.sm, paddingTop: spacing.xl },
  message: { marginBottom: spacing.sm },
}));
