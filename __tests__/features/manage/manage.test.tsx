import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildFirmOverview} from '../../../dev/fakes/api/handlers/manage';
import {
  buildFigures,
  buildReport,
} from '../../../dev/fakes/api/handlers/reports';
import {
  createErrorResponse,
  getApiCalls,
  mockApi,
  renderScreen,
} from '../../support';

const FIGURES = buildFigures({
  revenue: 18_430_000,
  doneJobCount: 112,
  onTimeRate: 0.9375,
  averageRating: 4.76,
});
const REPORT = buildReport({
  totals: FIGURES,
  revenueSeries: [
    {date: '2027-04-11', revenue: 430_000},
    {date: '2027-04-12', revenue: 18_000_000},
  ],
  engineers: [{...FIGURES, engineerId: 'engineer', engineerName: 'Arun Kumar'}],
});

describe('Manage', () => {
  function renderManage() {
    return renderScreen('Tabs', {screen: 'Manage'}, {role: 'manager'});
  }

  it('shows the figures of the last 7 days', async () => {
    mockApi('getReport', () => REPORT);
    await renderManage();

    expect(await screen.findByText('₹1,84,300')).toBeVisible();
    expect(screen.getByText('94%')).toBeVisible();
    expect(screen.getByText('4.8')).toBeVisible();
  });

  it('marks the sections that need attention', async () => {
    mockApi('getFirmOverview', () =>
      buildFirmOverview({endingContractCount: 4}),
    );
    await renderManage();

    expect(
      await screen.findByRole('button', {name: /4 ending soon/}),
    ).toHaveTextContent(/Contracts/);
  });

  it('leads a new firm to what is still to set up', async () => {
    mockApi('getFirmOverview', () => buildFirmOverview({hasSlots: false}));
    const {user, navigation} = await renderManage();

    await user.press(
      await screen.findByRole('button', {name: /Set your hours/}),
    );

    expect(navigation.getCurrentRoute()?.name).toBe('SlotTemplate');
  });

  it('keeps the menu when the figures fail to load', async () => {
    mockApi('getReport', () => createErrorResponse(500, 'internal_error'));
    await renderManage();

    await screen.findByRole('button', {name: 'Retry'});

    expect(screen.getByRole('button', {name: 'Time slots'})).toBeVisible();
  });
});

describe('Reports', () => {
  function renderReports() {
    return renderScreen('Reports', undefined, {role: 'manager'});
  }

  it('shows the revenue of the bar that is touched', async () => {
    mockApi('getReport', () => REPORT);
    await renderReports();
    const chart = await screen.findByTestId('revenue-chart');

    fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 300}}});
    fireEvent(chart, 'responderGrant', {nativeEvent: {locationX: 140}});

    expect(screen.getByText('₹4,300')).toBeVisible();
  });

  it('says so when the period has no completed jobs', async () => {
    await renderReports();

    expect(await screen.findByText('No completed jobs')).toBeVisible();
  });

  it('opens the export of the period on display', async () => {
    const {user, services} = await renderReports();
    await user.press(screen.getByRole('radio', {name: 'Month'}));
    await user.press(screen.getByRole('button', {name: 'Previous period'}));

    await user.press(screen.getByRole('button', {name: 'Export'}));
    await user.press(
      await screen.findByRole('radio', {name: /Payments and refunds/}),
    );
    await user.press(screen.getByRole('button', {name: 'Download CSV'}));

    await waitFor(() => expect(services.links.openedLinks).toHaveLength(1));
    expect(getApiCalls('createExportLink')[0].body).toEqual({
      kind: 'payments',
      fromDate: '2027-03-01',
      toDate: '2027-03-31',
    });
  });
});
