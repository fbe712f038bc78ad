import type { ReactElement, ReactNode } from 'react';
import { HeaderBar } from '../../ui/layout/header-bar';
import { Screen, ScreenBody } from '../../ui/layout/screen';
import { BackButton } from './back-button';

interface DetailScreenProps {
  /** Leave it out when the content has its own level 1 heading. */
  title?: string;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: Back, then scrolling content. */
export function DetailScreen({ title, actions, footer, children }: DetailScreenProps): ReactElement {
  return (
    <Screen>
      <HeaderBar title={title} left={<BackButton />} right={actions} />
      <ScreenBody footer={footer}>{children}</ScreenBody>
    </Screen>
  );
}
