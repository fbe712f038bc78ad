import { useEffect, useRef } from 'react';
import { enqueueWheel } from '../../../data/community/wheel-queue';
import { createPage, prepareStampCodes } from '../../../data/create-page';
import { useDatabase, useDeviceStore, useServices } from '../../../data/hooks/app-context';
import { useAction, type Action } from '../../../data/hooks/use-action';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import type { ValidPageForm } from '../../../domain/journal/page-form';
import type { Page } from '../../../domain/records/schemas';
import { useIsWide } from '../../../ui/layout/use-is-wide';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { requestStampAnimation } from '../page/animated-stamp';
import type { PageForm } from './use-page-form';

/** Validates and saves the form, drops its draft, and shows the stamped page. `base` is null for a new page. */
export function useSavePage(form: PageForm, base: Page | null, discardDraft: () => void): Action<[]> {
  const database = useDatabase();
  const deviceStore = useDeviceStore();
  const services = useServices();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { getBlendName } = useBlendLookup();
  // The editor still takes taps while it slides away.
  const isSaved = useRef(false);
  useEffect(() => prepareStampCodes(database), [database]);

  function showPage(pageId: string): void {
    const previousRouteName = navigation.getState().routes.at(-2)?.name;
    if (base && previousRouteName === 'Page') navigation.goBack();
    else if (isWide && previousRouteName === 'Tabs')
      navigation.popTo('Tabs', { screen: 'Journal', params: { pageId } });
    else navigation.replace('Page', { pageId });
  }

  async function savePage({ blend, facts, ...fields }: ValidPageForm): Promise<void> {
    const input = { ...blend, ...facts, ...fields };
    const page = base ?? (await createPage(database, input, getBlendName(blend).house));
    if (base) await database.pages.update(base, input);
    else requestStampAnimation(page.id);
    isSaved.current = true;
    if (!base) enqueueWheel(page, database, deviceStore, services);
    discardDraft();
    showPage(page.id);
  }

  return useAction('Save page', async () => {
    if (!isSaved.current) await form.handleSubmit(savePage)();
  });
}
