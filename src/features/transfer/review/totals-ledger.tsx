import Check from 'lucide-react-native/icons/check';
import EqualNot from 'lucide-react-native/icons/equal-not';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { describeEmptyPreview, describeStates } from '../../../domain/import/summary/describe-preview';
import { type LedgerLine, listLedgerLines } from '../../../domain/import/summary/ledger-lines';
import type { ImportPreview } from '../../../domain/import/preview-import';
import { Fill, Row, Stack } from '../../../ui/layout/stack';
import { Icon } from '../../../ui/primitives/icon';
import { Notice } from '../../../ui/primitives/notice';
import { Rule } from '../../../ui/primitives/rule';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';

/** The amounts are large already, and a figure must not break across lines. */
const MAX_AMOUNT_SCALE = 1.2;

function LedgerLineRow({ line, isLast }: { line: LedgerLine; isLast: boolean }): ReactElement {
  const styles = useStyles();
  const { label, amount, sheetAmount, isAgreed } = line;
  return (
    <View accessible style={[styles.line, !isLast && styles.ruled]}>
      <Fill style={styles.label}>
        <Text>{label}</Text>
        {sheetAmount !== null && (
          <Row gap="xs">
            <Icon icon={isAgreed ? Check : EqualNot} size={14} color={isAgreed ? 'ink2' : 'red'} />
            <Fill>
              <Text variant="meta" color={isAgreed ? 'ink2' : 'red'}>
                {isAgreed ? 'Your sheet agrees' : `Your sheet says ${sheetAmount}`}
              </Text>
            </Fill>
          </Row>
        )}
      </Fill>
      <View style={styles.amount}>
        <Text variant="section" align="right" maxFontSizeMultiplier={MAX_AMOUNT_SCALE}>
          {amount}
        </Text>
      </View>
    </View>
  );
}

/** What the import adds up to, beside the sheet's own totals. */
export function TotalsLedger({ preview }: { preview: ImportPreview }): ReactElement {
  const lines = listLedgerLines(preview, usePreferences());
  if (preview.refusal) return <Notice isError message={preview.refusal} />;
  if (lines.length === 0) return <Notice message={describeEmptyPreview(preview)} />;
  return (
    <Stack gap="sm">
      <View>
        <Rule variant="strong" />
        {lines.map((line) => (
          <LedgerLineRow key={line.label} line={line} isLast={line === lines.at(-1)} />
        ))}
        <Rule variant="double" />
      </View>
      {preview.totals.containerCount > 0 && (
        <Text variant="meta" color="ink2">
          {describeStates(preview.totals)}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { flexDirection: 'row', gap: SPACING.sm },
  ruled: { borderBottomWidth: 1, borderColor: colors.rule },
  label: { justifyContent: 'center', paddingVertical: SPACING.sm },
  amount: {
    width: '48%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
    borderLeftWidth: 1,
    borderColor: colors.marginLine,
  },
}));
