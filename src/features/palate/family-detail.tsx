import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FAMILY_DESCRIPTIONS } from '../../domain/catalog/glossary';
import type { FlavorFamily } from '../../domain/flavors/flavor-wheels';
import { getFamilyBreakdown } from '../../domain/palate/family-breakdown';
import type { Palate } from '../../domain/palate/palate';
import { describeLeadingNote } from '../../domain/palate/palate-sentence';
import { formatCount, joinDetails } from '../../domain/text/format-text';
import { Stack } from '../../ui/layout/stack';
import { RecordHeading } from '../../ui/primitives/record-heading';
import { SectionHeading } from '../../ui/primitives/section-heading';
import { Text } from '../../ui/primitives/text';
import { LinkedPages } from '../../widgets/linked-pages';
import { LabelledBar } from './labelled-bar';

/** The notes and pages behind one bar of the palate. */
export function FamilyDetail({ palate, family }: { palate: Palate; family: FlavorFamily }): ReactElement {
  const { notes, pages } = useMemo(() => getFamilyBreakdown(palate, family), [palate, family]);
  const leadingNote = describeLeadingNote(palate, family);
  return (
    <Stack gap="lg">
      <RecordHeading overline="Your palate" title={family.label} />
      <Text variant="prose">
        {FAMILY_DESCRIPTIONS[family.id]}
        {leadingNote && ` You lean toward ${leadingNote}.`}
      </Text>
      {notes.length > 0 && (
        <Stack gap="xs">
          <SectionHeading title="Notes you found" />
          {notes.map(({ note, score, pageCount }) => (
            <View key={note.id} accessible>
              <LabelledBar
                label={joinDetails([note.label, formatCount(pageCount, 'page')])}
                family={family}
                score={score}
              />
            </View>
          ))}
          <Text variant="meta" color="ink2">
            Stronger notes and higher ratings count for more. A rating of 1 counts against a note.
          </Text>
        </Stack>
      )}
      <LinkedPages title="Pages behind it" pages={pages} emptyMessage="No rated page has this flavor yet." />
    </Stack>
  );
}
