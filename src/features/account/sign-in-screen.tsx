import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useSubject } from '../../data/hooks/use-subject';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { CodeStep, type CodeRequest } from './code-step';
import { DifferentAccountStep } from './different-account-step';
import { EmailStep } from './email-step';
import type { ServerScreenProps } from './require-server';

/** Email, then code, then the choice if the journal belongs to a different account. It closes once sync can run. */
export function SignInScreen({ server: { authClient }, engine }: ServerScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { phase, session, owner } = useSubject(engine.status);
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const isSessionNeeded = phase === 'signedOut' || phase === 'signInRequired';
  const isComplete = !isSessionNeeded && phase !== 'starting' && phase !== 'differentAccount';

  useEffect(() => {
    if (isComplete && isFocused) navigation.goBack();
  }, [isComplete, isFocused, navigation]);

  function showCodeStep(request: CodeRequest): void {
    setCodeRequest(request);
    setIsEnteringCode(true);
  }

  if (phase === 'differentAccount' && session) {
    return <DifferentAccountStep engine={engine} session={session} owner={owner} />;
  }
  if (isEnteringCode && codeRequest) {
    return (
      <CodeStep
        authClient={authClient}
        request={codeRequest}
        onChangeEmail={() => setIsEnteringCode(false)}
      />
    );
  }
  if (!isSessionNeeded) return <DetailScreen title="Sign in">{null}</DetailScreen>;
  return (
    <EmailStep
      authClient={authClient}
      initialEmail={codeRequest?.email ?? session?.email ?? ''}
      onCodeRequested={showCodeStep}
    />
  );
}
