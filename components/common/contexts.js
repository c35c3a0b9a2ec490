// Values that containers provide to the kit components inside them.

import { createContext } from 'react';

/** The function that Enter calls in a single-line field. */
export const SubmitContext = createContext(null);

/** Elements that every Screen shows: `indicator` in its header, and `banner` below it. */
export const ScreenSlotsContext = createContext({ indicator: null, banner: null });

/** In a dialog, the function that scrolls the view that it is given into sight. */
export const RevealViewContext = createContext(null);

/** The height of the Screen's footer, which covers content while it is above the keyboard. */
export const FooterHeightContext = createContext(0);
