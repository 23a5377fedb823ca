import {createRoot} from 'react-dom/client';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {App} from '../../App';
import {loadFonts} from './loadFonts';
import {monitorFontScale} from './monitorFontScale';
import {previewServices} from './services/previewServices';

const PHONE_INSETS = {top: 47, bottom: 24, left: 0, right: 0};

export async function renderApp(container: HTMLElement): Promise<void> {
  monitorFontScale();
  await loadFonts();
  createRoot(container).render(<PreviewApp />);
}

// SafeAreaProvider would replace PHONE_INSETS with the browser's insets, which are 0.
function PreviewApp() {
  const {width, height} = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App services={previewServices} />
        <div className="status-bar" />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
