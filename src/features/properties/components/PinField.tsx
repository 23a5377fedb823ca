import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  usePlatformServices,
  type Coordinates,
} from '../../../services/platform';
import {Button, Field, MapPin, Notice} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {createStyleHook, radius, spacing, useTheme} from '../../../theme';
import {useCurrentUser} from '../../auth';
import {useCurrentPosition} from '../hooks/useCurrentPosition';
import type {PropertyFormControl} from '../hooks/usePropertyForm';

interface PinFieldProps {
  control: PropertyFormControl;
}

export function PinField({control}: PinFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isDark} = useTheme();
  const {MapView, permissions} = usePlatformServices();
  const {mapCenter} = useFirmConfig();
  const isCustomer = useCurrentUser().role === 'customer';
  const {field, fieldState} = useController({control, name: 'pin'});
  // Separate from the pin, so that a tap does not reset the user's pan and zoom.
  const [cameraCenter, setCameraCenter] = useState(field.value ?? mapCenter);
  const position = useCurrentPosition(handleLocated);

  function handlePinChange(coordinates: Coordinates) {
    Keyboard.dismiss();
    field.onChange(coordinates);
  }

  function handleLocated(coordinates: Coordinates) {
    handlePinChange(coordinates);
    setCameraCenter(coordinates);
  }

  const marker = {
    id: 'pin',
    coordinates: field.value,
    label: t('properties.pin.label'),
    children: <MapPin icon="home" tone="header" />,
    onDragEnd: handlePinChange,
  };

  return (
    <Field
      label={t('properties.pin.label')}
      hint={t(`properties.pin.${field.value ? 'setHint' : 'unsetHint'}`)}
      error={fieldState.error?.message}>
      {position.status === 'denied' && (
        <Notice
          tone="warning"
          message={t('properties.pin.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
      {position.status === 'unavailable' && (
        <Notice tone="warning" message={t('properties.pin.unavailable')} />
      )}
      <View>
        <MapView
          label={t('properties.pin.map')}
          fitCoordinates={[cameraCenter]}
          markers={field.value ? [marker] : []}
          isDark={isDark}
          onPress={handlePinChange}
          style={[styles.map, fieldState.invalid && styles.invalidMap]}
        />
        {/* The office is not at the caller's property. */}
        {isCustomer && (
          <Button
            variant="tinted"
            icon="locate-outline"
            label={t('properties.pin.useLocation')}
            isLoading={position.status === 'locating'}
            onPress={position.requestPosition}
            style={styles.locateButton}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    map: {
      height: 240,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
    },
    invalidMap: {borderColor: colors.danger},
    // The map provider's logo and legal link occupy the bottom corners.
    locateButton: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      maxWidth: '90%',
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
