import Coins from 'lucide-react-native/icons/coins';
import Scale from 'lucide-react-native/icons/scale';
import Signature from 'lucide-react-native/icons/signature';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { APPEARANCE } from '../../data/appearance';
import { useDatabase, useDeviceStore, useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useProfile } from '../../data/hooks/use-profile';
import type { Profile, WeightSystem } from '../../domain/records/schemas';
import { LeafIcon } from '../../ui/drawings/glyphs';
import { CURRENCY_OPTIONS } from '../../ui/fields/currency-options';
import { MenuRow } from '../../ui/fields/menu-row';
import type { Option } from '../../ui/fields/option';
import { ListRow } from '../../ui/primitives/list-row';
import { Notice } from '../../ui/primitives/notice';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { SettingsSection } from './settings-section';

type Appearance = typeof APPEARANCE.defaultValue;

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'Same as device' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
const WEIGHT_OPTIONS: Option<WeightSystem>[] = [
  { value: 'metric', label: 'Grams and kilograms' },
  { value: 'imperial', label: 'Ounces and pounds' },
];

export function PreferencesSection(): ReactElement {
  const navigation = useAppNavigation();
  const database = useDatabase();
  const deviceStore = useDeviceStore();
  const { device } = useServices();
  const profile = useProfile();
  const preferences = usePreferences();
  const appearance = useDeviceValue(APPEARANCE);
  const saveProfile = useAction('Save preferences', (input: Partial<Profile>) =>
    database.profile.update(profile, input),
  );
  const saveAppearance = useAction('Save appearance', (value: Appearance) =>
    deviceStore.set(APPEARANCE, value),
  );
  const deviceCurrencyOption = {
    value: null,
    label: `Same as device (${device.getCurrency()})`,
    description: 'For new amounts. Those already saved keep their currency.',
  };
  return (
    <SettingsSection title="Journal">
      <MenuRow
        icon={SunMoon}
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={saveAppearance.run}
      />
      <MenuRow
        icon={Scale}
        label="Units"
        options={WEIGHT_OPTIONS}
        value={preferences.weightSystem}
        onChange={(weightSystem) => saveProfile.run({ weightSystem })}
      />
      <MenuRow<string | null>
        icon={Coins}
        label="Currency"
        options={[deviceCurrencyOption, ...CURRENCY_OPTIONS]}
        value={profile.currency}
        onChange={(currency) => saveProfile.run({ currency })}
      />
      <ListRow icon={Signature} label="Re-draw signature" onPress={() => navigation.navigate('Signature')} />
      <ListRow icon={LeafIcon} label="Custom blends" onPress={() => navigation.navigate('CustomBlends')} />
      <Notice isError message={saveProfile.error ?? saveAppearance.error} />
    </SettingsSection>
  );
}
