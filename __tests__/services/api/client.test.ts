import {AxiosError} from 'axios';
import {configureApiClient, getHealth} from '../../../src/services/api';

beforeAll(() => configureApiClient('http://api.coolside.test'));

it.each([
  ['timeout', 'ETIMEDOUT'],
  ['Failed to connect', 'ERR_NETWORK'],
])("reports Android's failure %j as %s", async (responseText, expectedCode) => {
  const adapter = config =>
    Promise.reject(
      new AxiosError('Network Error', 'ERR_NETWORK', config, {responseText}),
    );

  await expect(getHealth({adapter})).rejects.toMatchObject({
    code: expectedCode,
  });
});
