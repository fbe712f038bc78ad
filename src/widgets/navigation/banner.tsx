import type { ComponentProps, ReactElement } from 'react';
import { ScreenFooter } from '../../ui/layout/screen';
import { Notice } from '../../ui/primitives/notice';

/** A notice for the whole app, shown above the tab bar. */
export function Banner(props: ComponentProps<typeof Notice>): ReactElement | null {
  if (!props.message) return null;
  return (
    <ScreenFooter>
      <Notice {...props} />
    </ScreenFooter>
  );
}
