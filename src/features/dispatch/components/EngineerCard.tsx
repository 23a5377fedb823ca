import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {EngineerFit} from '../../../services/api';
import {Avatar, Badge, Row, SelectableCard} from '../../../shared/components';
import {spacing} from '../../../theme';
import {useJobFormatters} from '../hooks/useJobFormatters';
import {EngineerSlots} from './EngineerSlots';

interface EngineerCardProps {
  engineer: EngineerFit;
  startTimes: string[];
  isBestFit: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function EngineerCard({
  engineer,
  startTimes,
  isBestFit,
  isSelected,
  onPress,
}: EngineerCardProps) {
  const {t} = useTranslation();
  const {formatFit} = useJobFormatters();

  return (
    <SelectableCard
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}>
      <Row
        leading={<Avatar name={engineer.name} />}
        title={engineer.name}
        subtitle={formatFit(engineer)}
        numberOfLines={2}
        trailing={
          engineer.isBusy ? (
            <Badge tone="warning" label={t('dispatch.fit.busy')} />
          ) : (
            isBestFit && <Badge tone="success" label={t('dispatch.fit.best')} />
          )
        }
      />
      <EngineerSlots
        startTimes={startTimes}
        bookedStartTimes={engineer.bookedStartTimes}
      />
    </SelectableCard>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.md}});
