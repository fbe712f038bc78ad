import { useState, type ReactElement } from 'react';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import { useProfile } from '../../data/hooks/use-profile';
import { useRecord, useRecords } from '../../data/hooks/use-records';
import { getPageLabel } from '../../domain/journal/volumes';
import type { Page } from '../../domain/records/schemas';
import { getText } from '../../domain/records/versioned-text';
import { SwitchRow } from '../../ui/fields/switch-row';
import { PageImage } from '../../ui/share-images/page-image';
import type { ScreenProps } from '../../widgets/navigation/feature';
import { MissingRecordScreen } from '../../widgets/navigation/missing-record-screen';
import { getStampFacts } from '../../widgets/page-stamp-facts';
import { ShareScreen } from './share-screen';

function PageSharing({ page }: { page: Page }): ReactElement {
  const { active: pages } = useRecords('pages');
  const blendName = useBlendLookup().getBlendName(page);
  const { signature } = useProfile();
  const [hasSignature, setHasSignature] = useState(true);
  const [hasNotes, setHasNotes] = useState(false);
  const notes = getText(page, 'notes').trim();
  const content = {
    page,
    blendName,
    stampFacts: getStampFacts(page, blendName),
    pageLabel: getPageLabel(pages, page),
    signature: hasSignature ? signature : null,
    notes: hasNotes ? notes : null,
  };
  return (
    <ShareScreen title="Share image" fileName={`${page.stampCode}.png`} image={PageImage} content={content}>
      <SwitchRow label="Signature" isOn={hasSignature} onChange={setHasSignature} />
      {notes !== '' && (
        <SwitchRow
          label="Private notes"
          description="Long notes show their first lines."
          isOn={hasNotes}
          onChange={setHasNotes}
        />
      )}
    </ShareScreen>
  );
}

export function SharePageScreen({ route }: ScreenProps<'SharePage'>): ReactElement {
  const page = useRecord('pages', route.params.pageId);
  // The key resets the switches when a link replaces `pageId`.
  return page ? <PageSharing key={page.id} page={page} /> : <MissingRecordScreen noun="page" />;
}
