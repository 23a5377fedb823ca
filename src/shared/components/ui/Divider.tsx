import {StyleSheet, View} from 'react-native';
import {createStyleHook} from '../../../theme';

export function Divider() {
  const styles = useStyles();

  return <View style={styles.divider} />;
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({divider: {height: 1, backgroundColor: colors.border}}),
);
