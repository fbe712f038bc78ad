import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** A mapped type, because React Navigation does not accept an interface as a parameter list. */
export type StackParamList = { [Name in keyof StackParams]: StackParams[Name] };

export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
