import {act, renderHook} from '@testing-library/react-native';
import {useDebouncedValue} from '../../../src/shared/hooks/useDebouncedValue';

describe('useDebouncedValue', () => {
  it('returns the new value after the delay', () => {
    const {result, rerender} = renderHook(useDebouncedValue, {
      initialProps: '',
    });

    rerender('Meera');
    act(() => jest.advanceTimersByTime(300));

    expect(result.current).toBe('Meera');
  });

  it('restarts the delay when the value changes again', () => {
    const {result, rerender} = renderHook(useDebouncedValue, {
      initialProps: '',
    });

    rerender('M');
    act(() => jest.advanceTimersByTime(200));
    rerender('Me');
    act(() => jest.advanceTimersByTime(200));

    expect(result.current).toBe('');
  });
});
