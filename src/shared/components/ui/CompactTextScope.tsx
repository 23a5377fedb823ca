import type {ReactNode} from 'react';
import {maxFontScales} from '../../../theme';
import {MaxFontScaleContext} from '../../hooks/useFontScale';

interface CompactTextScopeProps {
  children: ReactNode;
}

/** Limits the font scale in a part that does not scroll, which would otherwise cover the content. */
export function CompactTextScope({children}: CompactTextScopeProps) {
  return (
    <MaxFontScaleContext value={maxFontScales.compact}>
      {children}
    </MaxFontScaleContext>
  );
}
