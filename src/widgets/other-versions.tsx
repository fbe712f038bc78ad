import { useState, type ReactElement } from 'react';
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
import { ConfirmSheet } from '../ui/overlays/confirm-sheet';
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

function OtherVersion<F extends TextField>({
  collection,
  record,
  field,
  text,
}: OtherVersionsProps<F> & { text: string }): ReactElement {
  const database = useDatabase();
  const { createId } = useServices().persistence;
  const [textToKeep, setTextToKeep] = useState<string | null>(null);
  const shownText = getText(record, field);
  const bothTexts = `${shownText}\n\n${text}`.trim();
  const keepText = useAction('Resolve text versions', (keptText: string) => {
    const versions = replaceTexts(record[field], [shownText, text], createId(), keptText);
    return database[collection].setFields([record.id], { [field]: versions });
  });

  return (
    <Card>
      <Text variant="label" color="red">
        Other version
      </Text>
      <Text variant="meta" color="ink2">
        This was also rewritten on another device or tab.
      </Text>
      <Text selectable variant="prose">
        {text}
      </Text>
      <Notice isError message={keepText.error} />
      <Row canWrap gap="gutter">
        {bothTexts.length <= MAX_LENGTHS[field] && (
          <Button variant="plain" label="Keep both" onPress={() => keepText.run(bothTexts)} />
        )}
        <Button variant="plain" label="Use this one" onPress={() => setTextToKeep(text)} />
        <Button variant="plain" label="Discard it" onPress={() => setTextToKeep(shownText)} />
      </Row>
      {textToKeep !== null && (
        <ConfirmSheet
          isDestructive
          title="Keep only one version?"
          message={`${textToKeep === text ? 'The version shown first' : 'The other version'} will be erased on every device.`}
          confirmLabel="Erase it"
          error={keepText.error}
          onConfirm={() => keepText.run(textToKeep)}
          onCancel={() => setTextToKeep(null)}
        />
      )}
    </Card>
  );
}

/** Offers each version of a text that was rewritten elsewhere at the same time as the one shown. */
export function OtherVersions<F extends TextField>(props: OtherVersionsProps<F>): ReactElement[] {
  return listOtherVersions(props.record, props.field).map(({ versionId, text }) => (
    <OtherVersion key={versionId} {...props} text={text} />
  ));
}
