import type {Page} from '@playwright/test';
import {getMonthStart} from '../src/shared/utils/date.utils';
import {
  api,
  createServiceRequest,
  expect,
  getVisibleText,
  pressButton,
  test,
  type Account,
} from './support';
import {chooseDate} from './support/booking';

// No other test books this day, so its proposal contains only the jobs created here.
const DAY_OFFSET = 17;

async function createJob(
  engineer: Account,
  date: string,
  startTime: string,
  endTime: string,
) {
  const {firm} = engineer;
  const {client} = await firm.signIn('manager');
  const {data: slot} = await api.createSlot({
    client,
    body: {date, startTime, endTime, capacity: 3},
  });
  return createServiceRequest(await firm.createUser('customer'), {
    status: 'assigned',
    engineer,
    slotId: slot.id,
  });
}

async function chooseCalendarDate(
  page: Page,
  date: string,
  currentDate: string,
) {
  if (getMonthStart(date) !== getMonthStart(currentDate)) {
    await pressButton(page, 'Next month');
  }
  await chooseDate(page, date);
}

test("a sick engineer's day is reassigned and its capacity reduced", async ({
  firm,
  openApp,
}) => {
  const date = await firm.getDate(DAY_OFFSET);
  const sickEngineer = await firm.createUser('engineer', {name: 'Bala Murthy'});
  const colleague = await firm.createUser('engineer', {name: 'Chitra Devi'});
  const job = await createJob(sickEngineer, date, '06:00', '07:00');
  await createJob(sickEngineer, date, '07:00', '08:00');
  await createJob(colleague, date, '08:00', '09:00');
  const dispatcher = await firm.createUser('dispatcher');
  const page = await openApp(dispatcher);

  await pressButton(page, 'Office tools');
  await pressButton(page, /^Time off/);
  await pressButton(page, 'Add time off');
  await pressButton(page, /^Engineer/);
  await page.getByRole('radio', {name: 'Bala Murthy'}).click();
  await chooseCalendarDate(page, date, await firm.getDate(0));
  await pressButton(page, 'Save');
  await pressButton(page, 'Reduce capacity');
  await expect(
    getVisibleText(page, '2 jobs to reassign · Capacity reduced'),
  ).toBeVisible();
  await pressButton(page, 'Reassign jobs');
  await pressButton(page, 'Assign 2 jobs');

  await expect(
    getVisibleText(page, 'No jobs · Capacity reduced'),
  ).toBeVisible();
  const {client} = dispatcher;
  const {data: reassignedJob} = await api.getRequest({
    client,
    path: {id: job.id},
  });
  const {data: slot} = await api.getSlot({client, path: {id: job.slotId}});
  expect(reassignedJob.engineerName).toBe('Chitra Devi');
  expect(slot.capacity).toBe(2);
});
