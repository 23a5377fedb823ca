import {useNavigation} from '@react-navigation/native';
import {ErrorNotice, QueryView, Screen} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {
  calculatePeriod,
  RevenueCard,
  RevenueCardSkeleton,
  useReport,
} from '../../reports';
import {ManageHeader} from '../components/ManageHeader';
import {ManageMenu} from '../components/ManageMenu';
import {SetupChecklist} from '../components/SetupChecklist';
import {useFirmOverview} from '../hooks/useFirmOverview';

export function ManageScreen() {
  const navigation = useNavigation();
  const {currentDate} = useFirmConfig();
  const reportQuery = useReport(calculatePeriod('week', currentDate));
  const overviewQuery = useFirmOverview();
  const overview = overviewQuery.data;

  return (
    <Screen
      header={<ManageHeader figures={reportQuery.data?.totals} />}
      onRefresh={() =>
        Promise.all([reportQuery.refetch(), overviewQuery.refetch()])
      }>
      {overview ? (
        <SetupChecklist overview={overview} />
      ) : (
        <ErrorNotice
          error={overviewQuery.error}
          onRetry={overviewQuery.refetch}
        />
      )}
      <QueryView
        query={reportQuery}
        isCompact
        skeleton={<RevenueCardSkeleton />}>
        {report => (
          <RevenueCard
            report={report}
            onPress={() => navigation.navigate('Reports')}
          />
        )}
      </QueryView>
      <ManageMenu overview={overview} />
    </Screen>
  );
}
