import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Text} from '../ui/Text';
import {WrappingRow} from '../ui/WrappingRow';

export interface FieldLabelProps {
  label: string;
  /** For a field whose heading already names it; screen readers still get `label`. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

interface CharacterCounterProps {
  length: number;
  maxLength: number;
}

interface FieldProps extends FieldLabelProps {
  children: ReactNode;
  counter?: CharacterCounterProps;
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
        <WrappingRow
          trailing={
            isOptional && <Text variant="caption">{t('common.optional')}</Text>
          }>
          <Text variant="label">{label}</Text>
        </WrappingRow>
      )}
      {children}
      {error || hint || counter ? (
        <WrappingRow
          style={styles.message}
          trailing={counter && <CharacterCounter {...counter} />}>
          <Text
            variant="caption"
            role={error ? 'alert' : undefined}
            color={error ? 'danger' : 'secondaryText'}>
            {error || hint}
          </Text>
        </WrappingRow>
      ) : null}
    </View>
  );
}

function CharacterCounter({length, maxLength}: CharacterCounterProps) {
  return (
    <Text
      variant="caption"
      color={length > maxLength ? 'danger' : 'secondaryText'}>
      {`${length} / ${maxLength}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6, paddingBottom: spacing.xs},
  message: {alignItems: 'flex-start'},
});
