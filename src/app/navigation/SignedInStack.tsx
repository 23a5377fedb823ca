import type {ComponentType} from 'react';
import {
  DeletionPendingScreen,
  ProfileSetupScreen,
  useCurrentUser,
} from '../../features/auth';
import {PushListener} from '../../features/notifications';
import {LocationSharingProvider} from '../../features/tracking';
import {featureRoutes} from './featureRoutes';
import {RoleTabs} from './RoleTabs';
import {Stack, STACK_SCREEN_OPTIONS} from './Stack';

export function SignedInStack() {
  const {role, name, phone, deletionRequestedAt} = useCurrentUser();

  if (deletionRequestedAt || !name || !phone) {
    return (
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        {deletionRequestedAt ? (
          <Stack.Screen
            name="DeletionPending"
            component={DeletionPendingScreen}
          />
        ) : (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
      </Stack.Navigator>
    );
  }

  const routes = featureRoutes.filter(route => route.roles.includes(role));

  return (
    <LocationSharingProvider>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        {/* A role change closes every open screen. */}
        <Stack.Group navigationKey={role}>
          <Stack.Screen name="Tabs" component={RoleTabs} />
          {routes.map(route => (
            <Stack.Screen
              key={route.name}
              name={route.name}
              component={route.component as ComponentType}
              options={route.options}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <PushListener />
    </LocationSharingProvider>
  );
}
