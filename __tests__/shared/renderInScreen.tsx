import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {onlineManager} from '@tanstack/react-query';
import {renderAsync, screen, userEvent} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import '../../src/i18n';
import {OverlayProvider, Text} from '../../src/shared/components';
import {FirmConfigContext} from '../../src/shared/hooks/useFirmConfig';

const FIRM_CONFIG = {
  currency: 'INR',
  currencyExponent: 2,
  currentDate: '2027-04-12',
  phoneRegion: 'IN',
};
const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 360, height: 640},
  insets: {top: 24, bottom: 0, left: 0, right: 0},
};

const Stack = createNativeStackNavigator();

/** Renders `element` as a pushed screen, with no session and no API. */
export function renderInScreen(element, {isOffline = false} = {}) {
  onlineManager.setOnline(!isOffline);
  return renderAsync(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <FirmConfigContext value={FIRM_CONFIG}>
        <OverlayProvider>
          <NavigationContainer
            initialState={{routes: [{name: 'Previous'}, {name: 'Current'}]}}>
            <Stack.Navigator screenOptions={{headerShown: false}}>
              <Stack.Screen name="Previous">
                {() => <Text>Previous screen</Text>}
              </Stack.Screen>
              <Stack.Screen name="Current">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </OverlayProvider>
      </FirmConfigContext>
    </SafeAreaProvider>,
  );
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export function buildHttpError(status) {
  return Object.assign(new AxiosError(), {response: {status, data: null}});
}
