import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { emailFormSchema } from '../../domain/account/sign-in-form';
import type { AuthClient } from '../../ports/auth-client';
import { FormTextField } from '../../ui/fields/form-text-field';
import { Row } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Intro } from '../../ui/primitives/intro';
import { Notice } from '../../ui/primitives/notice';
import { Text } from '../../ui/primitives/text';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import type { CodeRequest } from './code-step';
import { useRequest } from './use-request';

interface EmailStepProps {
  authClient: AuthClient;
  initialEmail: string;
  onCodeRequested: (request: CodeRequest) => void;
}

export function EmailStep({ authClient, initialEmail, onCodeRequested }: EmailStepProps): ReactElement {
  const navigation = useAppNavigation();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: initialEmail } });
  const sendCode = useRequest('Send code', async (email: string) => {
    const result = await authClient.signInWithOtp(email);
    // A rate-limited address was sent a code a moment ago, which may still work.
    if (result.kind === 'ok' || result.kind === 'rateLimited')
      onCodeRequested({ email, isSent: result.kind === 'ok' });
    return result;
  });
  const submitForm = (): void => void form.handleSubmit(({ email }) => sendCode.run(email))();

  const footer = (
    <>
      <Notice isError message={sendCode.error} />
      <Button label={sendCode.isRunning ? 'Sending…' : 'Send code'} onPress={submitForm} />
    </>
  );
  return (
    <DetailScreen title="Sign in" footer={footer}>
      <Intro title="One journal, every device">
        Your pages, cellar, rack and signature sync through your account. There is no password: we email you a
        code, and your first sign-in creates the account.
      </Intro>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Text variant="meta" color="ink2">
        Signing in is optional. Your address is used only for codes. Whoever runs the sync server can read a
        synced journal.
      </Text>
      <Row>
        <Button variant="plain" label="Read about privacy" onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </DetailScreen>
  );
}
