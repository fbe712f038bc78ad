import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../domain/account/protocol';
import { codeFormSchema } from '../../domain/account/sign-in-form';
import type { AuthClient } from '../../ports/auth-client';
import { FormTextField } from '../../ui/fields/form-text-field';
import { Row } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Intro } from '../../ui/primitives/intro';
import { Notice } from '../../ui/primitives/notice';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { useRequest } from './use-request';

const SEND_LIMIT_MESSAGE =
  'It is too soon for another code. Wait a minute, or longer if you have asked several times.';

export interface CodeRequest {
  email: string;
  /** False when the server declined to send another code so soon. */
  isSent: boolean;
}

interface CodeStepProps {
  authClient: AuthClient;
  request: CodeRequest;
  onChangeEmail: () => void;
}

export function CodeStep({
  authClient,
  request: { email, isSent },
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const [isResent, setIsResent] = useState(false);
  const verify = useRequest('Verify code', (code: string) => authClient.verifyOtp(email, code));
  const resend = useRequest(
    'Resend code',
    async () => {
      const result = await authClient.signInWithOtp(email);
      setIsResent(result.kind === 'ok');
      if (result.kind === 'ok') form.reset();
      return result;
    },
    { rateLimited: SEND_LIMIT_MESSAGE },
  );
  const submitForm = (): void => void form.handleSubmit(({ code }) => verify.run(code))();
  const { errors, isSubmitted } = form.formState;

  return (
    <DetailScreen
      title="Sign in"
      footer={<Button label={verify.isRunning ? 'Signing in…' : 'Sign in'} onPress={submitForm} />}
    >
      <Intro title="Check your email">
        {isSent || isResent
          ? `We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes. If it does not arrive, look in your spam folder.`
          : `${SEND_LIMIT_MESSAGE} The last one sent to ${email} may still work.`}
      </Intro>
      <FormTextField
        autoFocus
        control={form.control}
        name="code"
        label="Code"
        hint={`${CODE_LENGTH} digits`}
        error={isSubmitted ? (errors.code?.message ?? verify.error ?? undefined) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Row canWrap gap="xl">
        <Button variant="plain" label="Send a new code" onPress={resend.run} />
        <Button variant="plain" label="Change email" onPress={onChangeEmail} />
      </Row>
      {isResent && <Notice message="A new code is on its way. Earlier ones no longer work." />}
      <Notice isError message={resend.error} />
    </DetailScreen>
  );
}
