import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {
  usePlatformServices,
  type Coordinates,
  type LocationFailure,
} from '../../../services/platform';
import {Button, Field, MapPin, Notice} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {createStyleHook, radius, useTheme} from '../../../theme';
import {useCurrentUser} from '../../auth';
import type {PropertyFormControl} from '../hooks/usePropertyForm';

interface PinFieldProps {
  control: PropertyFormControl;
}

export function PinField({control}: PinFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isDark} = useTheme();
  const {MapView} = usePlatformServices();
  const {mapCenter} = useFirmConfig();
  const isCustomer = useCurrentUser().role === 'customer';
  const {field, fieldState} = useController({control, name: 'pin'});
  // Separate from the pin, so that a tap does not reset the user's pan and zoom.
  const [cameraCenter, setCameraCenter] = useState(field.value ?? mapCenter);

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
    <>
      <Field
        label={t('properties.pin.label')}
        hint={t(`properties.pin.${field.value ? 'setHint' : 'unsetHint'}`)}
        error={fieldState.error?.message}>
        <MapView
          label={t('properties.pin.map')}
          fitCoordinates={[cameraCenter]}
          markers={field.value ? [marker] : []}
          isDark={isDark}
          onPress={handlePinChange}
          style={[styles.map, fieldState.invalid && styles.invalidMap]}
        />
      </Field>
      {/* The office is not at the caller's property. */}
      {isCustomer && <CurrentLocationButton onLocated={handleLocated} />}
    </>
  );
}

interface CurrentLocationButtonProps {
  onLocated: (coordinates: Coordinates) => void;
}

function CurrentLocationButton({onLocated}: CurrentLocationButtonProps) {
  const {t} = useTranslation();
  const {location, permissions} = usePlatformServices();
  const [status, setStatus] = useState<
    'idle' | 'locating' | 'located' | LocationFailure
  >('idle');

  async function handlePress() {
    setStatus('locating');
    const result = await location.getCurrentPosition();
    setStatus(result.status);
    if (result.status === 'located') {
      onLocated(result.coordinates);
    }
  }

  return (
    <>
      {status === 'denied' && (
        <Notice
          tone="warning"
          message={t('properties.pin.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
      {status === 'unavailable' && (
        <Notice tone="warning" message={t('properties.pin.unavailable')} />
      )}
      <Button
        variant="tinted"
        icon="locate-outline"
        label={t('properties.pin.useLocation')}
        isLoading={status === 'locating'}
        onPress={handlePress}
      />
    </>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    map: {
      height: 220,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
    },
    invalidMap: {borderColor: colors.danger},
  }),
);
