import { useEffect, useState } from 'react';
import { useDatabase } from '../../../data/hooks/app-context';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import { cacheSearchTexts } from '../../../domain/journal/page-filter';

/** Few enough to fit between two frames. */
const PAGES_PER_STEP = 200;

/** Returns a function that starts preparing the pages for search in small steps, so that no keystroke has to. */
export function useSearchWarmUp(): () => void {
  const database = useDatabase();
  const blends = useBlendLookup();
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    if (!hasStarted) return;
    const remainingPages = [...database.pages.getSnapshot().active];
    const interval = setInterval(() => {
      cacheSearchTexts(remainingPages.splice(0, PAGES_PER_STEP), blends);
      if (remainingPages.length === 0) clearInterval(interval);
    }, 0);
    return () => clearInterval(interval);
  }, [hasStarted, database, blends]);

  return () => setHasStarted(true);
}
