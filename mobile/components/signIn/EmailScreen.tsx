import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, FieldError, Introduction, ScrollScreen, Section, TextField } from '@/components/ui';
import { isPlausibleEmail, normalizeEmail } from '@/domain/signIn';
import { useRequestCode } from '@/state/account';
import { useIsStackedLayout } from '@/theme';
import { describeSignInError, INVALID_EMAIL } from './signInErrors';

function openCodeScreen(email: string): void {
  router.navigate({ pathname: '/sign-in/code', params: { email } });
}

export function EmailScreen(): ReactElement {
  const isStacked = useIsStackedLayout();
  const codeRequest = useRequestCode();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const problem = isMalformed ? INVALID_EMAIL : describeSignInError(codeRequest.error);

  function changeText(nextText: string): void {
    setText(nextText);
    setIsMalformed(false);
    if (codeRequest.isError) codeRequest.reset();
  }

  function sendCode(): void {
    if (codeRequest.isPending) return;
    const email = normalizeEmail(text);
    if (isPlausibleEmail(email)) codeRequest.mutate(email, { onSuccess: () => openCodeScreen(email) });
    else setIsMalformed(true);
  }

  return (
    <ScrollScreen
      leadingButton="back"
      title="Sign in"
      footer={
        <Button
          label={problem?.kind === 'temporary' ? 'Try again' : 'Send code'}
          isBusy={codeRequest.isPending}
          onPress={sendCode}
        />
      }
    >
      <Introduction title="What is your email?">
        We’ll send you a six-digit code. If you are new, signing in creates your account.
      </Introduction>
      <Section title="Email">
        <TextField
          label="Email"
          placeholder={isStacked ? undefined : 'you@example.com'}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={sendCode}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          submitBehavior="submit"
          isInvalid={problem?.kind === 'input'}
        />
        {problem && <FieldError message={problem.message} />}
      </Section>
    </ScrollScreen>
  );
}
