import { useEffect, useState } from 'react';
import { useAppNavigation } from './use-app-navigation';

/** `markSaved` closes the screen one render later, so that `isSaved` has turned its `DiscardGuard` off. */
export function useCloseAfterSave(): { isSaved: boolean; markSaved: () => void } {
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
  return { isSaved, markSaved: () => setIsSaved(true) };
}
