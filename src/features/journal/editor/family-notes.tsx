import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FAMILY_DESCRIPTIONS } from '../../../domain/catalog/glossary';
import type { FlavorFamily, FlavorNote, Flavors } from '../../../domain/flavors/flavor-wheels';
import { Row, Stack } from '../../../ui/layout/stack';
import { useWrappingStyle } from '../../../ui/layout/use-wrapping-style';
import { DotLeader } from '../../../ui/primitives/dot-leader';
import { FamilyDot } from '../../../ui/primitives/family-legend';
import { Rule } from '../../../ui/primitives/rule';
import { Text } from '../../../ui/primitives/text';
import { Touchable } from '../../../ui/primitives/touchable';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { RADII, SIZES } from '../../../ui/theme/tokens';

const INTENSITY_LABELS = ['None', 'Trace', 'Mild', 'Strong'];
const MIN_NOTE_LABEL_WIDTH = 80;

interface NoteRowProps {
  note: FlavorNote;
  intensity: number;
  onChange: (noteId: string, intensity: number) => void;
}

function NoteRow({ note, intensity, onChange }: NoteRowProps): ReactElement {
  const styles = useStyles();
  const labelStyle = useWrappingStyle(MIN_NOTE_LABEL_WIDTH);
  const checkedStyle = intensity === 0 ? styles.checkedNone : styles.checkedIntensity;
  const checkedColor = intensity === 0 ? 'ink' : 'onAction';
  return (
    <Row canWrap>
      <Row style={labelStyle}>
        <Text variant={intensity > 0 ? 'row' : 'prose'} style={styles.noteLabel}>
          {note.label}
        </Text>
        <DotLeader />
      </Row>
      <View role="radiogroup" aria-label={note.label} style={[styles.columns, styles.track]}>
        {INTENSITY_LABELS.map((label, level) => {
          const isChecked = level === intensity;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isChecked}
              label={`${note.label} ${level}, ${label.toLowerCase()}`}
              onPress={() => onChange(note.id, level)}
              style={[styles.option, isChecked && checkedStyle]}
            >
              <Text
                variant={isChecked ? 'controlStrong' : 'control'}
                color={isChecked ? checkedColor : 'ink2'}
              >
                {level}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Row>
  );
}

interface FamilyNotesProps extends Pick<NoteRowProps, 'onChange'> {
  family: FlavorFamily;
  flavors: Flavors;
}

/** The notes of one family, each with an intensity from 0 to 3. */
export function FamilyNotes({ family, flavors, onChange }: FamilyNotesProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <View>
        <Row canWrap>
          <FamilyDot familyId={family.id} />
          <Text variant="section" headingLevel={2} maxFontSizeMultiplier={1.2}>
            {family.label}
          </Text>
          <View aria-hidden style={styles.columns}>
            {INTENSITY_LABELS.map((label) => (
              <Text
                key={label}
                variant="caption"
                color="ink2"
                align="center"
                maxFontSizeMultiplier={1.2}
                style={styles.columnLabel}
              >
                {label}
              </Text>
            ))}
          </View>
        </Row>
        <Rule variant="strong" />
      </View>
      <Text variant="meta" color="ink2">
        {FAMILY_DESCRIPTIONS[family.id]}
      </Text>
      {family.notes.map((note) => (
        <NoteRow key={note.id} note={note} intensity={flavors[note.id] ?? 0} onChange={onChange} />
      ))}
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  noteLabel: { flexShrink: 1 },
  columns: { flexDirection: 'row', marginLeft: 'auto' },
  columnLabel: { width: SIZES.touchTarget },
  track: { borderRadius: RADII.field, backgroundColor: colors.well },
  option: {
    width: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  checkedNone: { borderWidth: 1, borderColor: colors.edge, backgroundColor: colors.page },
  checkedIntensity: { backgroundColor: colors.action },
}));
