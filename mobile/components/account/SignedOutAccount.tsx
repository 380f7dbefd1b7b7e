import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, FactRow, ListGroup, Notice, ScrollScreen, Section, ThemedText } from '@/components/ui';

export function SignedOutAccount({ isExpired }: { isExpired: boolean }): ReactElement {
  return (
    <ScrollScreen
      leadingButton="menu"
      largeTitle="Account"
      footer={<Button label="Sign in" onPress={() => router.navigate('/sign-in')} />}
    >
      {isExpired ? (
        <Notice
          title="Your sign-in has expired"
          message="Your journal is safe on this phone. Sign in again to keep it in sync."
        />
      ) : (
        <ThemedText variant="passage" color="secondaryText">
          Your journal lives on this phone and needs no account. With one, it can follow you.
        </ThemedText>
      )}
      <Section title="What an account adds">
        <ListGroup>
          <FactRow icon="cloudDone" title="Your journal on every device">
            Readings and notes sync by themselves, and are waiting on a new phone.
          </FactRow>
          <FactRow icon="note" title="A question coach">
            Suggestions, rewrites and follow-ups.
          </FactRow>
          <FactRow icon="book" title="Custom interpretations">
            The cast in plain words, for your question.
          </FactRow>
        </ListGroup>
      </Section>
      <Section title="Before you sign in">
        <ListGroup>
          <FactRow icon="cloud" title="The server can read what you sync">
            It stores your email, questions and notes, without end-to-end encryption. You can delete them at any time.
          </FactRow>
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
