/** Toasts, questions and the upgrade offer. */

import { useStore } from 'zustand';
import type { OpenPrompts, Prompts } from '../stores/prompts';
import { useServices } from './useServices';

export const usePrompts = (): Prompts => useServices().prompts;

export const useOpenPrompt = <K extends keyof OpenPrompts>(
  slot: K,
): OpenPrompts[K] => useStore(usePrompts().store, open => open[slot]);
