import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCurrentUser} from '../../features/auth';
import {Icon} from '../../shared/components';
import {sizes, typography, useTheme} from '../../theme';
import type {TabName, TabParamList} from './navigation.types';
import {TAB_ICONS, TABS_BY_ROLE} from './tabs';

const Tabs = createBottomTabNavigator<TabParamList>();

function createIconRenderer(
  tabName: TabName,
): BottomTabNavigationOptions['tabBarIcon'] {
  const icon = TAB_ICONS[tabName];
  return ({focused}) => (
    <Icon
      name={focused ? icon : `${icon}-outline`}
      size={24}
      color={focused ? 'primary' : 'secondaryText'}
    />
  );
}

export function RoleTabs() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {role} = useCurrentUser();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        // The bar's height is fixed. iOS enlarges a tab's label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: sizes.tabBar + insets.bottom},
      }}>
      {TABS_BY_ROLE[role].map(({name, component}) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`navigation.tabs.${name}`),
            // The default label on iOS appends its position in English.
            tabBarAccessibilityLabel: t(`navigation.tabs.${name}`),
            tabBarIcon: createIconRenderer(name),
            // Its list must be cached before the phone goes offline.
            lazy: name !== 'Requests',
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // The font file sets the weight, and shrinking clips Inter's descenders.
  label: {...typography.tabLabel, fontWeight: 'normal', flexShrink: 0},
});
