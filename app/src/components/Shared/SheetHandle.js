import { createContext, useContext } from 'react';

/** What the sheet is dragged by. */
export const HandleContent = createContext(null);

/** The library takes its handle as a component, and would remount one made anew on each render. */
const SheetHandle = () => useContext(HandleContent);

export default SheetHandle;
