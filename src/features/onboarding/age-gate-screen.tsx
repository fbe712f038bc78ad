import { useState, type ReactElement } from 'react';
import { useDeviceStore, useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useToday } from '../../data/hooks/use-today';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatDate } from '../../domain/dates/format-date';
import { describeAgeRule, getAgeRule, isOfLegalAge } from '../../domain/onboarding/age-rules';
import { parseBirthDate, type BirthDateParts } from '../../domain/onboarding/birth-date';
import { Stack } from '../../ui/layout/stack';
import { ConfirmSheet } from '../../ui/overlays/confirm-sheet';
import { Button } from '../../ui/primitives/button';
import { HealthWarning } from '../../ui/primitives/health-warning';
import { Text } from '../../ui/primitives/text';
import { AGE_CHECK } from './age-check';
import { BirthDateField } from './birth-date-field';
import { CoverLayout } from './cover-layout';

export function AgeGateScreen(): ReactElement {
  const deviceStore = useDeviceStore();
  const region = useServices().device.getRegion();
  const { locale } = usePreferences();
  const today = useToday();
  const [parts, setParts] = useState<BirthDateParts>({ day: '', month: '', year: '' });
  const [error, setError] = useState<string>();
  const [dateToConfirm, setDateToConfirm] = useState<CalendarDate | null>(null);
  const saveAgeCheck = useAction('Save age check', (birthDate: CalendarDate, isAdmitted: boolean) =>
    deviceStore.set(AGE_CHECK, { birthDate, region, isAdmitted }),
  );

  function submitBirthDate(): void {
    const result = parseBirthDate(parts, today);
    if ('error' in result) setError(result.error);
    else if (isOfLegalAge(result.birthDate, region, today)) saveAgeCheck.run(result.birthDate, true);
    else setDateToConfirm(result.birthDate);
  }

  function changeParts(changedParts: BirthDateParts): void {
    setParts(changedParts);
    setError(undefined);
  }

  return (
    <CoverLayout>
      <Stack gap="xs">
        <Text variant="section" headingLevel={2}>
          For adults only
        </Text>
        <Text color="ink2">
          A private record for pipe collectors {describeAgeRule(getAgeRule(region, today))}. It does not sell
          or promote tobacco.
        </Text>
      </Stack>
      <HealthWarning />
      <BirthDateField
        parts={parts}
        locale={locale}
        error={error}
        onChange={changeParts}
        onSubmit={submitBirthDate}
      />
      <Button label="Continue" onPress={submitBirthDate} />
      <Text variant="meta" color="ink2" align="center">
        No advertising, trackers or analytics.
      </Text>
      {dateToConfirm !== null && (
        <ConfirmSheet
          title="Is this date right?"
          message={`You entered ${formatDate(dateToConfirm, locale, 'long')} as your date of birth. It cannot be changed afterwards.`}
          confirmLabel="Yes, that is right"
          cancelLabel="Change it"
          onConfirm={() => saveAgeCheck.run(dateToConfirm, false)}
          onCancel={() => setDateToConfirm(null)}
        />
      )}
    </CoverLayout>
  );
}
