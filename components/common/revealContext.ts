import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the page so that a view is near its top. */
export const RevealContext = createContext<(view: View | null) => void>(() => undefined);
