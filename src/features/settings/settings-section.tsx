import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '../../ui/primitives/section-heading';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}
