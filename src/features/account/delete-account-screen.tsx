import { useState, type ReactElement } from 'react';
import { useEraseDevice } from '../../data/hooks/app-context';
import { useSubject } from '../../data/hooks/use-subject';
import { ConfirmSheet } from '../../ui/overlays/confirm-sheet';
import { Button } from '../../ui/primitives/button';
import { Intro } from '../../ui/primitives/intro';
import { Fact } from '../../ui/primitives/fact';
import { Notice } from '../../ui/primitives/notice';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import type { ServerScreenProps } from './require-server';
import { useRequest } from './use-request';

const DELETED_TITLE = 'Your account is deleted';
const ERASED_CONFIRMATION = {
  title: DELETED_TITLE,
  message:
    'Your email address and journal are gone from the server, and this device is erased. If you have a subscription, cancel it with Apple or Google.',
};
const UNCONFIRMED_MESSAGE =
  'The server did not confirm the deletion, so nothing was erased here. Check your connection and try again.';
const FAILURE_MESSAGES = {
  unreachable: UNCONFIRMED_MESSAGE,
  timeout: UNCONFIRMED_MESSAGE,
  forbidden: 'Your sign-in has expired, or the account is already deleted. Sign in again to make sure.',
};

export function DeleteAccountScreen({ engine }: ServerScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const eraseDevice = useEraseDevice();
  const { phase, session, owner } = useSubject(engine.status);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const isSignedIn = session !== null && phase !== 'signInRequired';
  // A journal that belongs to a different account is not part of the one being deleted.
  const isJournalKept = session !== null && owner?.userId !== session.userId;

  const deletion = useRequest(
    'Delete account',
    async () => {
      setIsConfirming(false);
      const result = await engine.deleteAccount();
      if (result.kind !== 'ok') return result;
      if (isJournalKept) setIsDeleted(true);
      else await eraseDevice(ERASED_CONFIRMATION);
      return result;
    },
    FAILURE_MESSAGES,
  );

  if (isDeleted) {
    return (
      <DetailScreen
        title="Delete account"
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <Intro title={DELETED_TITLE}>
          Its email address and journal are gone from the server. The journal on this device belongs to a
          different account, and is kept.
        </Intro>
      </DetailScreen>
    );
  }
  const footer = (
    <>
      <Notice isError message={deletion.error} />
      {isSignedIn || deletion.isRunning ? (
        <Button
          variant="danger"
          label={deletion.isRunning ? 'Deleting…' : 'Delete account and data'}
          isDisabled={deletion.isRunning}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button label="Sign in to delete your account" onPress={() => navigation.navigate('SignIn')} />
      )}
    </>
  );
  return (
    <DetailScreen title="Delete account" footer={footer}>
      <Intro title="Delete your Tasting Journal account">
        This takes effect at once and cannot be undone. To keep a copy of your journal, make a backup in
        Settings first.
      </Intro>
      <Fact label="Account" value={session?.email} />
      <Fact
        label="On the server"
        value="Your email address, pages, cellar, rack, photos, custom blends, signature and settings are deleted. Copies in the server’s backups last until those expire."
      />
      <Fact
        label="On this device"
        value={
          isJournalKept
            ? 'The journal here belongs to a different account, and is kept.'
            : 'Everything is erased, and the app starts afresh.'
        }
      />
      <Fact
        label="What remains"
        value="Your other devices stop syncing and keep their copies. Shared wheels carry no name, and stay in the community charts. A subscription runs until you cancel it with Apple or Google."
      />
      {isConfirming && session && (
        <ConfirmSheet
          isDestructive
          title="Delete for good?"
          message={`The account of ${session.email} and its whole journal will be deleted. Nobody can bring them back.`}
          confirmLabel="Delete my account"
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </DetailScreen>
  );
}
