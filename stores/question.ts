import { create } from 'zustand';

export type Question = { title: string; message: string; yes: string; no?: string; destructive?: boolean };

/** The question that the browser's dialog is showing. */
export const useQuestion = create<{ open?: Question & { answer: (yes: boolean) => void } }>(() => ({}));
