import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl } from './user-actions';

/** Answers the system's date or time picker, which iOS draws inline and Android opens from a chip. */
export async function pickDateTime(label: string, value: Date) {
  if (Platform.OS === 'android') await pressControl(new RegExp(`^${label}: `));
  await fireEventAsync(screen.getByLabelText(label), 'valueChange', {}, value);
}
