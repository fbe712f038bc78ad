import type { ReactElement } from 'react';
import type { Blend } from '../../domain/catalog/blend-facts';
import { isCatalogBlend } from '../../domain/catalog/catalog';
import { getCountryName } from '../../domain/catalog/countries';
import { joinDetails } from '../../domain/text/format-text';
import { CountryStamp } from '../../ui/drawings/stamp-thumbnail';
import { Fill, Row, Stack } from '../../ui/layout/stack';
import { Fact } from '../../ui/primitives/fact';
import { Rule } from '../../ui/primitives/rule';
import { Text } from '../../ui/primitives/text';

/** Where the blend is actually made, which is often not where its house is. */
export function MadeInSection({ blend }: { blend: Blend }): ReactElement | null {
  if (!blend.countryMade) return null;
  const catalogBlend = isCatalogBlend(blend) ? blend : null;
  return (
    <Stack gap="sm">
      <Rule />
      <Row>
        <Fill>
          <Fact
            label={catalogBlend?.isPlaceUncertain ? 'Believed made in' : 'Made in'}
            value={getCountryName(blend.countryMade)}
          />
          {catalogBlend && (
            <Text variant="meta" color="ink2">
              {joinDetails([
                catalogBlend.madeBy && `By ${catalogBlend.madeBy}`,
                !catalogBlend.isInProduction && 'May be discontinued',
              ])}
            </Text>
          )}
        </Fill>
        <CountryStamp country={blend.countryMade} size={48} />
      </Row>
      <Rule />
    </Stack>
  );
}
