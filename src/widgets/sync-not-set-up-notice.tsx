import type { ReactElement } from 'react';
import { Notice } from '../ui/primitives/notice';

export function SyncNotSetUpNotice(): ReactElement {
  return (
    <Notice message="Sync is not set up in this version of the app. Your journal stays on this device, so make a backup now and then." />
  );
}
