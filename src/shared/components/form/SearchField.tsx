import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {Input} from './Input';
import {InputFrame} from './InputFrame';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} hasError={false}>
      <Icon name="search" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
      />
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            color="secondaryText"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({clearButton: {marginRight: -spacing.md}});
