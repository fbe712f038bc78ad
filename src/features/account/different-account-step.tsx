import { useState, type ReactElement } from 'react';
import { useAction } from '../../data/hooks/use-action';
import { useSignOut } from '../../data/hooks/use-sign-out';
import type { SyncEngine } from '../../data/sync/sync-engine';
import type { Session } from '../../domain/account/protocol';
import { Button } from '../../ui/primitives/button';
import { Intro } from '../../ui/primitives/intro';
import { Card } from '../../ui/primitives/card';
import { Notice } from '../../ui/primitives/notice';
import { Text } from '../../ui/primitives/text';
import { EraseDeviceSheet } from '../../widgets/erase-device-sheet';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

interface DifferentAccountStepProps {
  engine: SyncEngine;
  session: Session;
  owner: Session | null;
}

function describeOwner(owner: Session | null, session: Session): string {
  if (!owner) return 'an account that this device can no longer identify';
  return owner.email === session.email
    ? 'an earlier account at this address, which no longer exists'
    : owner.email;
}

export function DifferentAccountStep({ engine, session, owner }: DifferentAccountStepProps): ReactElement {
  const navigation = useAppNavigation();
  const [isErasing, setIsErasing] = useState(false);
  const merge = useAction('Merge into account', () => engine.mergeIntoAccount(session));
  const signOut = useSignOut();
  const cancellation = useAction('Sign out', async () => {
    await signOut();
    navigation.goBack();
  });
  return (
    <DetailScreen title="Sign in">
      <Intro title="This is a different account">
        The journal on this device was synced with {describeOwner(owner, session)}. Nothing is sent or
        received until you choose.
      </Intro>
      <Card>
        <Text>
          Copy every page, tin and pipe here into the account of {session.email}. This cannot be undone.
        </Text>
        <Button variant="outline" label="Merge into this account" onPress={merge.run} />
      </Card>
      <Card>
        <Text>
          Or erase the journal from this device, then sign in again to start from that account alone.
        </Text>
        <Button variant="danger" label="Clear this device" onPress={() => setIsErasing(true)} />
      </Card>
      <Notice isError message={merge.error ?? cancellation.error} />
      <Button variant="plain" label="Sign out and change nothing" onPress={cancellation.run} />
      {isErasing && <EraseDeviceSheet onCancel={() => setIsErasing(false)} />}
    </DetailScreen>
  );
}
