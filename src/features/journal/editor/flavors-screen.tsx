import { useState, type ReactElement } from 'react';
import { useDeviceStore } from '../../../data/hooks/app-context';
import { definePageDrafts, saveDraft } from '../../../data/page-drafts';
import type { Flavors } from '../../../domain/flavors/flavor-wheels';
import type { ScreenProps } from '../../../widgets/navigation/feature';
import { MissingRecordScreen } from '../../../widgets/navigation/missing-record-screen';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { FlavorPicker } from './flavor-picker';
import { useDraftFactory } from './use-draft-factory';

/** Edits the flavors of the latest draft, so that they survive Back and a reload like the rest of it. */
export function FlavorsScreen({ route }: ScreenProps<'Flavors'>): ReactElement {
  const { pageId, wheel } = route.params ?? {};
  const navigation = useAppNavigation();
  const deviceStore = useDeviceStore();
  const createDraft = useDraftFactory({ pageId });
  const [draft, setDraft] = useState(() => deviceStore.get(definePageDrafts(pageId))[0] ?? createDraft());
  if (!draft) return <MissingRecordScreen noun="page" />;

  const changeFlavors = (flavors: Flavors): void => {
    const changedDraft = { ...draft, values: { ...draft.values, flavors } };
    setDraft(changedDraft);
    saveDraft(deviceStore, changedDraft);
  };

  return (
    <FlavorPicker
      initialWheel={wheel === 'tasteFeel' ? wheel : 'aroma'}
      flavors={draft.values.flavors}
      onChange={changeFlavors}
      onDone={() => navigation.popTo('PageEditor', pageId ? { pageId } : undefined, { merge: true })}
    />
  );
}
