import {act, renderHook} from '@testing-library/react-native';
import {OverlayProvider} from '../../../src/shared/components';
import {useConfirm} from '../../../src/shared/hooks/useConfirm';
import {pressControl} from '../renderInScreen';

function renderConfirm() {
  return renderHook(useConfirm, {wrapper: OverlayProvider}).result.current;
}

function requestConfirmation(confirm) {
  let answer;
  act(() => {
    answer = confirm({
      title: 'Delete unit?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
    });
  });
  return answer;
}

describe('useConfirm', () => {
  it.each([
    [true, 'Delete'],
    [false, 'Cancel'],
  ])('resolves to %s when %s is pressed', async (expectedAnswer, label) => {
    const answer = requestConfirmation(renderConfirm());

    await pressControl(label);

    await expect(answer).resolves.toBe(expectedAnswer);
  });

  it('resolves to false when another confirmation replaces it', async () => {
    const confirm = renderConfirm();
    const firstAnswer = requestConfirmation(confirm);

    requestConfirmation(confirm);

    await expect(firstAnswer).resolves.toBe(false);
  });
});
