import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WHEEL_IDS } from '../../domain/flavors/flavor-wheels';
import type { Palate } from '../../domain/palate/palate';
import { describePalate } from '../../domain/palate/palate-sentence';
import { formatCount } from '../../domain/text/format-text';
import { Row } from '../../ui/layout/stack';
import { TabHeader } from '../../ui/layout/tab-header';
import { Text } from '../../ui/primitives/text';
import { FONTS, SPACING } from '../../ui/theme/tokens';
import { WheelChart, type FamilySelection } from './wheel-chart';

export function PalateOverview({ palate, ...selection }: FamilySelection & { palate: Palate }): ReactElement {
  return (
    <View>
      <TabHeader title="Palate">
        <Text variant="meta" color="ink2" style={styles.pageCount}>
          From {formatCount(palate.ratedPages.length, 'rated page')}
        </Text>
      </TabHeader>
      <Text variant="prose">
        {describePalate(palate).map(({ text, isEmphasized }) => (
          <Text key={text} variant="prose" style={isEmphasized && styles.emphasis}>
            {text}
          </Text>
        ))}
      </Text>
      <Row canWrap gap="gutter" style={styles.charts}>
        {WHEEL_IDS.map((wheel) => (
          <WheelChart key={wheel} wheel={wheel} scores={palate.scores[wheel]} {...selection} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pageCount: { paddingTop: SPACING.md },
  emphasis: { fontFamily: FONTS.serifItalic },
  charts: { alignItems: 'flex-start' },
});
