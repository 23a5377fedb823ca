import {Dimensions} from 'react-native';

/** react-native-web has no text size setting, so the preview reads `--font-scale` on each resize. */
export function monitorFontScale(): void {
  Dimensions.addEventListener('change', dimensions => {
    const rootStyle = getComputedStyle(document.documentElement);
    dimensions.window.fontScale = Number(
      rootStyle.getPropertyValue('--font-scale'),
    );
  });
}
