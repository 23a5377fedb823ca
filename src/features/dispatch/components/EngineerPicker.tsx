import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EngineerRanking} from '../../../services/api';
import {Button, EmptyState, Note} from '../../../shared/components';
import {findBestFit} from '../utils/ranking.utils';
import {EngineerCard} from './EngineerCard';

const PAGE_SIZE = 50;

interface EngineerPickerProps {
  ranking: EngineerRanking;
  selectedId: string | undefined;
  onSelect: (engineerId: string) => void;
}

export function EngineerPicker({
  ranking,
  selectedId,
  onSelect,
}: EngineerPickerProps) {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const {engineers, absentEngineers, startTimes} = ranking;
  const absentNames = absentEngineers.map(({name}) => name).join(', ');

  return (
    <>
      {engineers.length === 0 && (
        <EmptyState
          isCompact
          illustration="people"
          title={t('dispatch.noEngineers.title')}
          message={t('dispatch.noEngineers.message')}
        />
      )}
      {engineers.slice(0, visibleCount).map(engineer => (
        <EngineerCard
          key={engineer.id}
          engineer={engineer}
          startTimes={startTimes}
          isBestFit={engineer === findBestFit(engineers)}
          isSelected={engineer.id === selectedId}
          onPress={() => onSelect(engineer.id)}
        />
      ))}
      {engineers.length > visibleCount && (
        <Button
          variant="tinted"
          label={t('dispatch.assign.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {absentNames !== '' && (
        <Note
          icon="calendar-outline"
          text={t('dispatch.assign.absent', {names: absentNames})}
        />
      )}
    </>
  );
}
