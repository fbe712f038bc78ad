import type { ReactElement } from 'react';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { definePageDrafts } from '../../data/page-drafts';
import { Notice } from '../../ui/primitives/notice';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

/** Leads back to the draft of `pageId`, or of the new page, if there is one. */
export function DraftNotice({ pageId, message }: { pageId?: string; message: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const drafts = useDeviceValue(definePageDrafts(pageId));
  if (drafts.length === 0) return null;
  return (
    <Notice
      message={message}
      action={{
        label: 'Continue',
        onPress: () => navigation.navigate('PageEditor', pageId ? { pageId } : undefined),
      }}
    />
  );
}
