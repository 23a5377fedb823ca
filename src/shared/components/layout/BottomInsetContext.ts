import {createContext} from 'react';

/** The bottom padding that a Screen gives its content to clear the home bar. */
export const BottomInsetContext = createContext(0);
