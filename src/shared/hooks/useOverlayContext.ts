import {useContext, type Context} from 'react';

export function useOverlayContext<Value>(
  context: Context<Value | null>,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(
      'Sheet, useConfirm and useToast require an OverlayProvider ancestor',
    );
  }
  return value;
}
