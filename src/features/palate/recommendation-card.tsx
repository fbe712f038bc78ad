import type { ReactElement } from 'react';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import { formatBlendName, getDisplayHouse } from '../../domain/catalog/blend-name';
import type { Recommendation } from '../../domain/palate/recommendations';
import { joinDetails } from '../../domain/text/format-text';
import { StampThumbnail } from '../../ui/drawings/stamp-thumbnail';
import { Card } from '../../ui/primitives/card';
import { FamilyLegend } from '../../ui/primitives/family-legend';
import { Text } from '../../ui/primitives/text';
import { Touchable } from '../../ui/primitives/touchable';
import { createStylesHook } from '../../ui/theme/theme-context';
import { FONTS, SPACING } from '../../ui/theme/tokens';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { getStampFacts } from '../../widgets/page-stamp-facts';

/** Two buttons side by side: the recommended blend, and the page that it is recommended for. */
export function RecommendationCard({ blend, enjoyedPage, sharedFamilies }: Recommendation): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const enjoyedBlendName = useBlendLookup().getBlendName(enjoyedPage);
  const enjoyedName = formatBlendName(enjoyedBlendName);
  const details = joinDetails([
    getDisplayHouse(blend),
    blend.isInProduction ? blend.style : 'May be discontinued',
  ]);
  const sharedLabels = sharedFamilies.map(({ label }) => label).join(', ');
  return (
    <Card style={styles.card}>
      <Touchable
        isNamedByContent
        label={`${blend.name}, ${details}. Because you enjoyed ${enjoyedName}. In common: ${sharedLabels}`}
        onPress={() => navigation.navigate('Blend', { blendId: blend.id })}
        style={styles.blendButton}
      >
        <Text variant="row">{blend.name}</Text>
        <Text variant="meta" color="ink2">
          {details}
        </Text>
        <Text variant="excerpt" style={styles.reason}>
          {'Because you enjoyed \n'}
          <Text variant="excerpt" style={styles.enjoyedName}>
            {enjoyedName}
          </Text>
        </Text>
        <FamilyLegend families={sharedFamilies} />
      </Touchable>
      <Touchable
        isNamedByContent
        label={`Your page on ${enjoyedName}`}
        onPress={() => navigation.navigate('Page', { pageId: enjoyedPage.id })}
        style={styles.pageButton}
      >
        <StampThumbnail facts={getStampFacts(enjoyedPage, enjoyedBlendName)} size={48} />
        <Text variant="caption" color="ink2" align="center">
          Your page
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexGrow: 1, flexDirection: 'row', gap: 0, padding: 0 },
  blendButton: { flex: 1, paddingLeft: 14, paddingRight: SPACING.sm, paddingVertical: 10 },
  reason: { marginTop: SPACING.xs, marginBottom: 2 },
  enjoyedName: { fontFamily: FONTS.serifMedium },
  pageButton: {
    width: 78,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
}));
