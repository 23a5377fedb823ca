import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AirflowIllustration} from '../../../shared/components';
import {spacing} from '../../../theme';

const MIN_HEIGHT = 72;
const MAX_HEIGHT = 250;

/** Takes the height that the rest of the screen leaves, so that the button stays visible on a small phone. */
export function SignInIllustration() {
  const [height, setHeight] = useState(0);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.container}>
      <View style={styles.drawing}>
        {height >= MIN_HEIGHT && (
          <AirflowIllustration height={Math.min(height, MAX_HEIGHT)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, marginVertical: spacing.md},
  drawing: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
