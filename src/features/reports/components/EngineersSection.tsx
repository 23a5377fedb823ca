import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EngineerFigures} from '../../../services/api';
import {Button, ListCard, SectionHeader} from '../../../shared/components';
import {EngineerFiguresRow} from './EngineerFiguresRow';

const PAGE_SIZE = 20;

interface EngineersSectionProps {
  engineers: EngineerFigures[];
}

export function EngineersSection({engineers}: EngineersSectionProps) {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      <SectionHeader title={t('reports.byEngineer')} />
      <ListCard>
        {engineers.slice(0, visibleCount).map(figures => (
          <EngineerFiguresRow key={figures.engineerId} figures={figures} />
        ))}
      </ListCard>
      {engineers.length > visibleCount && (
        <Button
          variant="tinted"
          label={t('reports.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
