import {AxiosError} from 'axios';
import {getHealth} from '../../../src/services/api';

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
