import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {StackParamList} from './navigation.types';

/** `useNavigation` with the stack's methods: `push`, `replace` and `popTo`. */
export const useStackNavigation = useNavigation<
  NativeStackNavigationProp<StackParamList>
>;
