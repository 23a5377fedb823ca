import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {DispatchJob} from '../../../services/api';
import {SectionHeader} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';

interface AutoAssignHeaderProps {
  title: string;
  date: string;
}

/** Heads the jobs of one day that need an engineer. */
export function renderAutoAssignHeader(title: string, {date}: DispatchJob) {
  return <AutoAssignHeader title={title} date={date} />;
}

function AutoAssignHeader({title, date}: AutoAssignHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentDate} = useFirmConfig();
  const action = {
    label: t('dispatch.autoAssign.action'),
    onPress: () => navigation.navigate('AutoAssign', {date}),
  };

  return (
    <SectionHeader
      title={title}
      action={date >= currentDate ? action : undefined}
    />
  );
}
