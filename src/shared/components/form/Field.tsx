import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Text} from '../ui/Text';

export interface FieldLabelProps {
  label: string;
  /** For a field whose heading already names it; screen readers still get `label`. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

interface FieldProps extends FieldLabelProps {
  children: ReactNode;
  counter?: {length: number; maxLength: number};
}

/** The label, hint, error and character counter around an input. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  counter,
  children,
}: FieldProps) {
  const {t} = useTranslation();
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.row}>
          <Text variant="label" style={styles.text}>
            {label}
          </Text>
          {isOptional && <Text variant="caption">{t('common.optional')}</Text>}
        </View>
      )}
      {children}
      {error || hint || counter ? (
        <View style={styles.row}>
          <Text
            variant="caption"
            role={error ? 'alert' : undefined}
            color={error ? 'danger' : 'secondaryText'}
            style={styles.text}>
            {error || hint}
          </Text>
          {counter && (
            <Text
              variant="caption"
              color={
                counter.length > counter.maxLength ? 'danger' : 'secondaryText'
              }>{`${counter.length} / ${counter.maxLength}`}</Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6, paddingBottom: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.md},
  text: {flex: 1},
});
