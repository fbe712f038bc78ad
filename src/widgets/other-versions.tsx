import type { ReactElement } from 'react';
import type { CachedCollectionName } from '../data/database';
import { useDatabase, useServices } from '../data/hooks/app-context';
import { useAction } from '../data/hooks/use-action';
import { MAX_NOTES_LENGTH, MAX_STORY_LENGTH } from '../domain/records/schemas';
import {
  getText,
  listOtherVersions,
  replaceTexts,
  type RecordWithText,
  type TextField,
} from '../domain/records/versioned-text';
import { Row } from '../ui/layout/stack';
import { Button } from '../ui/primitives/button';
import { Card } from '../ui/primitives/card';
import { Notice } from '../ui/primitives/notice';
import { Text } from '../ui/primitives/text';

const MAX_LENGTHS: Record<TextField, number> = { notes: MAX_NOTES_LENGTH, story: MAX_STORY_LENGTH };

interface OtherVersionsProps<F extends TextField> {
  collection: CachedCollectionName;
  record: RecordWithText<F> & { id: string };
  field: F;
}

/** Offers each version of a text that was rewritten elsewhere at the same time as the one shown. */
export function OtherVersions<F extends TextField>({
  collection,
  record,
  field,
}: OtherVersionsProps<F>): ReactElement[] {
  const database = useDatabase();
  const { createId } = useServices().persistence;
  const shownText = getText(record, field);
  const resolve = useAction('Resolve text versions', (otherText: string, keptText: string) => {
    const versions = replaceTexts(record[field], [shownText, otherText], createId(), keptText);
    return database[collection].setFields([record.id], { [field]: versions });
  });

  return listOtherVersions(record, field).map(({ versionId, text }) => {
    const bothTexts = `${shownText}\n\n${text}`.trim();
    return (
      <Card key={versionId}>
        <Text variant="label" color="red">
          Other version
        </Text>
        <Text variant="meta" color="ink2">
          This was also rewritten on another device or tab.
        </Text>
        <Text selectable variant="prose">
          {text}
        </Text>
        <Notice isError message={resolve.error} />
        <Row canWrap gap="gutter">
          {bothTexts.length <= MAX_LENGTHS[field] && (
            <Button variant="plain" label="Keep both" onPress={() => resolve.run(text, bothTexts)} />
          )}
          <Button variant="plain" label="Use this one" onPress={() => resolve.run(text, text)} />
          <Button variant="plain" label="Discard it" onPress={() => resolve.run(text, shownText)} />
        </Row>
      </Card>
    );
  });
}
