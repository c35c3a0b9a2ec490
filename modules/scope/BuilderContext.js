// Gives the builder's rows and dialogs their commands, without re-rendering them on an edit.

import { createContext, use } from 'react';

export const BuilderContext = createContext(null);

/** Returns { commands, openDialog(type, props), closeDialog, toggleGroup(groupId) }. */
export const useBuilder = () => use(BuilderContext);
