import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWrappableEmail } from '@/components/account/useWrappableEmail';
import { Button, FieldError, Hint, Introduction, ScrollScreen, useAnnouncement } from '@/components/ui';
import { CODE_LENGTH } from '@/domain/signIn';
import { formatCount } from '@/domain/text';
import { useRequestCode, useSignIn } from '@/state/account';
import { useServices } from '@/state/services';
import type { AccountSwitch } from '@/sync/accountActions';
import { CodeField } from './CodeField';
import { describeSignInError } from './signInErrors';

function closeIfDeclined(isSignedIn: boolean): void {
  if (!isSignedIn) router.back();
}

export function CodeScreen({ email }: { email: string }): ReactElement {
  const { dialogs } = useServices();
  const signIn = useSignIn();
  const resend = useRequestCode();
  const wrappableEmail = useWrappableEmail(email);
  const [code, setCode] = useState('');
  const problem = describeSignInError(resend.error ?? signIn.error);
  const isComplete = code.length === CODE_LENGTH;
  const isVerifying = signIn.isPending || signIn.isSuccess;
  useAnnouncement(resend.isSuccess ? 'We sent a new code.' : null);

  function confirmSwitch({ previousEmail, readingCount }: AccountSwitch): Promise<boolean> {
    const previousAccount = previousEmail === email ? 'an account that has been deleted' : previousEmail;
    return dialogs.requestConfirmation({
      title: 'Add this journal to a different account?',
      message: `It last synced with ${previousAccount}. Signing in adds its ${formatCount(readingCount, 'reading')} to ${email}.`,
      confirmLabel: 'Add and sign in',
      cancelLabel: 'Cancel',
    });
  }

  function submitCode(submittedCode: string): void {
    if (resend.isError) resend.reset();
    signIn.mutate({ email, code: submittedCode, confirmSwitch }, { onSuccess: closeIfDeclined });
  }

  function changeCode(nextCode: string): void {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else signIn.reset();
  }

  function resendCode(): void {
    if (isVerifying) return;
    changeCode('');
    resend.mutate(email);
  }

  return (
    <ScrollScreen leadingButton="back" title="Sign in">
      <Introduction title="Check your email">
        {`We sent a ${resend.isSuccess ? 'new' : 'six-digit'} code to ${wrappableEmail}. It works for 10 minutes.`}
      </Introduction>
      <CodeField code={code} isInvalid={problem?.kind === 'input'} onChange={changeCode} />
      {problem && <FieldError message={problem.message} />}
      {!problem && <Hint>Type or paste all six digits to sign in.</Hint>}
      <Button
        label={isComplete && problem?.kind === 'temporary' ? 'Try again' : 'Sign in'}
        isDisabled={!isComplete}
        isBusy={isVerifying}
        onPress={() => submitCode(code)}
      />
      <Button label="Send a new code" variant="plain" isBusy={resend.isPending} onPress={resendCode} />
    </ScrollScreen>
  );
}
